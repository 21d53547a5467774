import { HistoryScreen } from '../../../screens/HistoryScreen.js';

export default HistoryScreen;
