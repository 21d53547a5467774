import { NewOrganisationScreen } from '../../screens/account/NewOrganisationScreen.js';

export default NewOrganisationScreen;
