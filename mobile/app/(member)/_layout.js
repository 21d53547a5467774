import { MemberLayout } from '../../screens/MemberLayout.js';

export default MemberLayout;
