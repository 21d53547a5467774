import { NewServiceScreen } from '../../../../../screens/admin/NewServiceScreen.js';

export default NewServiceScreen;
