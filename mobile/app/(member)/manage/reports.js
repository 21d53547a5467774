import { ReportsScreen } from '../../../screens/ReportsScreen.js';

export default ReportsScreen;
