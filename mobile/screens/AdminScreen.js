import { Screen } from '../components/Screen.js';
import { strings } from '../locales/index.js';

export function AdminScreen() {
  return <Screen tab title={strings.common.tabs.admin} />;
}
