import { SsoSignInScreen } from '../../screens/SsoSignInScreen.js';

export default SsoSignInScreen;
