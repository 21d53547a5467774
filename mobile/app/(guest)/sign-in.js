import { SignInScreen } from '../../screens/account/SignInScreen.js';

export default SignInScreen;
