import { ManageLayout } from '../../../screens/admin/ManageLayout.js';

export default ManageLayout;
