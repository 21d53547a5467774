import { CloseRunScreen } from '../../../screens/useCases/CloseRunScreen.js';

export default CloseRunScreen;
