import { ScanRecordScreen } from '../../../screens/ScanRecordScreen.js';

export default ScanRecordScreen;
