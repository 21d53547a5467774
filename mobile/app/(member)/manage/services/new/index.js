import { GalleryScreen } from '../../../../../screens/admin/GalleryScreen.js';

export default GalleryScreen;
