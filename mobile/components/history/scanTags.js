import { RESULT_LABELS, toneOfScan } from '@scanstead/client/labels.js';
import { RESULT_ICONS } from '@scanstead/client/scanFacts.js';
import { strings } from '../../locales/index.js';

const SYNC_LOOKS = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { tone: 'neutral', icon: 'cloud-done-outline' },
  failed: { tone: 'bad', icon: 'alert-circle' },
};

export function syncTag({ syncState }) {
  return { ...SYNC_LOOKS[syncState], label: strings.history.syncStates[syncState] };
}

export function resultTag(scan) {
  const { result } = scan;
  return { tone: toneOfScan(scan), icon: RESULT_ICONS[result], label: RESULT_LABELS[result] };
}
