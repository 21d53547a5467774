import { SignInScreen } from '../../screens/SignInScreen.js';

export default SignInScreen;
