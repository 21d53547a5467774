import { SsoSignInScreen } from '../../screens/account/SsoSignInScreen.js';

export default SsoSignInScreen;
