import { JoinScreen } from '../../screens/account/JoinScreen.js';

export default JoinScreen;
