import { GuestLayout } from '../../screens/GuestLayout.js';

export default GuestLayout;
