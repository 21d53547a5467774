import { UsersScreen } from '../../../screens/admin/UsersScreen.js';

export default UsersScreen;
