import { JoinCodesScreen } from '../../../screens/admin/JoinCodesScreen.js';

export default JoinCodesScreen;
