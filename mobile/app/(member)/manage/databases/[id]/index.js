import { DatabaseScreen } from '../../../../../screens/admin/DatabaseScreen.js';

export default DatabaseScreen;
