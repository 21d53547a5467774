import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useAccount, useStatus } from '../../contexts/PhoneContext.js';
import { useAge } from '../../hooks/useAge.js';
import { useSyncNow } from '../../hooks/useSyncNow.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { showNotice } from '../Notices.js';
import { UnsentTags } from '../SyncStatus.js';
import { WaitingScans } from './WaitingScans.js';

const words = strings.settings;

export function SyncSection() {
  const { accent } = usePalette();
  const age = useAge(useAccount(({ lastSyncAt }) => lastSyncAt));
  const problem = useStatus(({ syncProblem }) => syncProblem);
  const { busy, start } = useSyncNow();

  async function sync() {
    if (await start()) showNotice(words.synced);
  }

  return (
    <>
      <ListSection title={words.sync}>
        <ListRow
          icon="sync"
          label={words.syncNow}
          description={age ? words.lastSync(age) : words.neverSynced}
          trailing={busy ? <ActivityIndicator color={accent.ink} /> : null}
          aria-busy={busy}
          onPress={sync}
        >
          <UnsentTags />
        </ListRow>
      </ListSection>
      <Banner tone="warning" message={problem} />
      <WaitingScans />
    </>
  );
}
