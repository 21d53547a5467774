import { TabsLayout } from '../../../screens/TabsLayout.js';

export default TabsLayout;
