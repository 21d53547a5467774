import { StartRunScreen } from '../../../screens/useCases/StartRunScreen.js';

export default StartRunScreen;
