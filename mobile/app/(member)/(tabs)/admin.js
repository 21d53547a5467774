import { AdminScreen } from '../../../screens/admin/AdminScreen.js';

export default AdminScreen;
