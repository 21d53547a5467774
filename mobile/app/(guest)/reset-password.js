import { PasswordResetScreen } from '../../screens/PasswordResetScreen.js';

export default PasswordResetScreen;
