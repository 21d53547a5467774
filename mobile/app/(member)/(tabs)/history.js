import { HistoryScreen } from '../../../screens/history/HistoryScreen.js';

export default HistoryScreen;
