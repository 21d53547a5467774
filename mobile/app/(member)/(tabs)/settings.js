import { SettingsScreen } from '../../../screens/SettingsScreen.js';

export default SettingsScreen;
