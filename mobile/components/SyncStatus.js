import { useStatus } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';
import { Banner } from './Banner.js';
import { TagRow } from './TagRow.js';

const words = strings.services;

const UNSENT_KINDS = [
  { id: 'scans', tone: 'warning', icon: 'cloud-upload-outline' },
  { id: 'runs', tone: 'warning', icon: 'list-outline' },
  { id: 'media', tone: 'warning', icon: 'image-outline' },
  { id: 'failed', tone: 'bad', icon: 'alert-circle' },
];

/** A tag for each kind of work that the server does not have yet. */
export function useUnsentTags() {
  const unsent = useStatus((status) => status.unsent);
  const kinds = UNSENT_KINDS.filter(({ id }) => unsent[id] > 0);
  return kinds.map(({ id, tone, icon }) => ({ tone, icon, label: words.unsent[id](unsent[id]) }));
}

export function UnsentTags() {
  return <TagRow tags={useUnsentTags()} />;
}

export function OfflineNote() {
  const connected = useStatus((status) => status.connected);
  const reachable = useStatus((status) => status.reachable);
  if (connected && reachable) return null;
  const message = connected ? words.unreachable : words.offline;
  return <Banner tone="warning" icon="cloud-offline" message={message} />;
}
