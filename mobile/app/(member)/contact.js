import { ContactScreen } from '../../screens/useCases/ContactScreen.js';

export default ContactScreen;
