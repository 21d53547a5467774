import { AccountDeletionScreen } from '../../screens/account/AccountDeletionScreen.js';

export default AccountDeletionScreen;
