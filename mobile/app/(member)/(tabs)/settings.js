import { SettingsScreen } from '../../../screens/settings/SettingsScreen.js';

export default SettingsScreen;
