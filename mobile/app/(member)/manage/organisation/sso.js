import { SsoSettingsScreen } from '../../../../screens/SsoSettingsScreen.js';

export default SsoSettingsScreen;
