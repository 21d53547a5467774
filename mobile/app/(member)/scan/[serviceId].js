import { ScanScreen } from '../../../screens/scan/ScanScreen.js';

export default ScanScreen;
