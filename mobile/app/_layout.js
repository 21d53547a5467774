import { RootLayout } from '../screens/RootLayout.js';

export default RootLayout;
