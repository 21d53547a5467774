import { ContactScreen } from '../../screens/uses/ContactScreen.js';

export default ContactScreen;
