import { OrganisationScreen } from '../../../../screens/account/OrganisationScreen.js';

export default OrganisationScreen;
