import { ExportScreen } from '../../../screens/admin/ExportScreen.js';

export default ExportScreen;
