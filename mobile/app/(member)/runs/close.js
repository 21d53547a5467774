import { CloseRunScreen } from '../../../screens/uses/CloseRunScreen.js';

export default CloseRunScreen;
