import { NewOrganisationScreen } from '../../screens/NewOrganisationScreen.js';

export default NewOrganisationScreen;
