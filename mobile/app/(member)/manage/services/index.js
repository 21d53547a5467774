import { ServiceListScreen } from '../../../../screens/admin/ServiceListScreen.js';

export default ServiceListScreen;
