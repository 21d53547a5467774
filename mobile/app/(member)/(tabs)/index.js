import { ServicesScreen } from '../../../screens/services/ServicesScreen.js';

export default ServicesScreen;
