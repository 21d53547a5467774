import { AccountDeletionScreen } from '../../screens/AccountDeletionScreen.js';

export default AccountDeletionScreen;
