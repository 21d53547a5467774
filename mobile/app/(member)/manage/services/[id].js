import { EditServiceScreen } from '../../../../screens/admin/EditServiceScreen.js';

export default EditServiceScreen;
