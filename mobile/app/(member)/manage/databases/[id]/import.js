import { ImportScreen } from '../../../../../screens/admin/ImportScreen.js';

export default ImportScreen;
