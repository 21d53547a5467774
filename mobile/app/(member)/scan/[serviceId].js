import { ScanScreen } from '../../../screens/ScanScreen.js';

export default ScanScreen;
