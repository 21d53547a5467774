import { PasswordResetScreen } from '../../screens/account/PasswordResetScreen.js';

export default PasswordResetScreen;
