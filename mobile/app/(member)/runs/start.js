import { StartRunScreen } from '../../../screens/uses/StartRunScreen.js';

export default StartRunScreen;
