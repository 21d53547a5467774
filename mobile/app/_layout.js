import { RootLayout } from '../screens/RootLayout.js';

export { FaultScreen as ErrorBoundary } from '../screens/FaultScreen.js';
export default RootLayout;
