import { SsoSettingsScreen } from '../../../../screens/account/SsoSettingsScreen.js';

export default SsoSettingsScreen;
