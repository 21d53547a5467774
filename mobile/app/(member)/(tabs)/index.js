import { ServicesScreen } from '../../../screens/ServicesScreen.js';

export default ServicesScreen;
