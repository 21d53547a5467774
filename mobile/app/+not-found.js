import { DeadLinkScreen } from '../screens/FaultScreen.js';

export default DeadLinkScreen;
