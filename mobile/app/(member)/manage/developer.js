import { DeveloperScreen } from '../../../screens/admin/DeveloperScreen.js';

export default DeveloperScreen;
