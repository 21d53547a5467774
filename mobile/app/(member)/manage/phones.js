import { SignedInPhonesScreen } from '../../../screens/admin/SignedInPhonesScreen.js';

export default SignedInPhonesScreen;
