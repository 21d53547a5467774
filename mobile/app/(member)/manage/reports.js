import { ReportsScreen } from '../../../screens/reports/ReportsScreen.js';

export default ReportsScreen;
