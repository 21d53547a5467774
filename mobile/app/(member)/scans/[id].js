import { ScanRecordScreen } from '../../../screens/history/ScanRecordScreen.js';

export default ScanRecordScreen;
