import { DatabasesScreen } from '../../../../screens/admin/DatabasesScreen.js';

export default DatabasesScreen;
