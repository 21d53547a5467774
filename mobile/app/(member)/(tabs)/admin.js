import { AdminScreen } from '../../../screens/AdminScreen.js';

export default AdminScreen;
