import { OrganisationScreen } from '../../../../screens/OrganisationScreen.js';

export default OrganisationScreen;
