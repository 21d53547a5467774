import { VALIDATION_LABELS } from '@scanstead/client/labels.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useAccount, useStatus } from '../../contexts/PhoneContext.js';
import { useAge } from '../../hooks/useAge.js';
import { strings } from '../../locales/index.js';
import { feedsOf } from '../../sync/pullFeeds.js';
import { ListRow } from '../ListRow.js';
import { ProgressBar } from '../ProgressBar.js';
import { TagRow } from '../TagRow.js';
import { Text } from '../Text.js';
import { iconOfService } from './iconOfService.js';

const words = strings.services;
const READY = { tone: 'good', icon: 'checkmark-circle', label: words.readyOffline };
const NOT_DOWNLOADED = { tone: 'warning', icon: 'cloud-download', label: words.notDownloaded };
const ONLINE_ONLY = { icon: 'wifi', label: words.needsConnection };
const NEEDS_UPDATE = { tone: 'warning', icon: 'arrow-up-circle', label: words.needsUpdate.title };
const CONFLICTS = { tone: 'bad', icon: 'warning' };

export function ServiceRow({ service, conflicts }) {
  const kind = findUseCase(service)?.title ?? VALIDATION_LABELS[service.validation];
  return (
    <ListRow
      icon={iconOfService(service)}
      label={service.name}
      labelKind="strong"
      description={service.kiosk ? `${kind} · ${strings.kiosk.title}` : kind}
      onPress={() => router.navigate(`/scan/${service.id}`)}
    >
      <Readiness service={service} />
      {conflicts > 0 ? (
        <TagRow tags={[{ ...CONFLICTS, label: words.conflicts(conflicts) }]} />
      ) : null}
    </ListRow>
  );
}

export function UnsupportedServiceRow({ name }) {
  return (
    <ListRow
      icon="barcode-outline"
      tone="neutral"
      label={name}
      labelKind="strong"
      description={words.needsUpdate.message}
    >
      <TagRow tags={[NEEDS_UPDATE]} />
    </ListRow>
  );
}

function Readiness({ service }) {
  const feeds = useStatus((status) => status.feeds);
  const needed = feedsOf(service).map(({ id }) => feeds[id] ?? {});
  const age = useAge(useAccount(({ lastSyncAt }) => needed.length > 0 && lastSyncAt));

  if (service.validation === 'url' && !service.databaseId) return <TagRow tags={[ONLINE_ONLY]} />;
  const unfinished = needed.find(({ complete }) => !complete);
  if (unfinished?.loading) return <Download feed={unfinished} />;
  if (unfinished) return <TagRow tags={[NOT_DOWNLOADED]} />;
  return (
    <TagRow tags={[READY]}>
      {age ? (
        <Text kind="caption" muted>
          {words.updated(age)}
        </Text>
      ) : null}
    </TagRow>
  );
}

function Download({ feed: { loaded, total } }) {
  const isMoving = useStatus(
    ({ syncing, connected, syncProblem }) => connected && (syncing || !syncProblem),
  );
  const label = isMoving ? words.downloading : words.downloadPaused;
  const tone = isMoving ? 'accent' : 'warning';
  return (
    <View style={styles.download}>
      <Text kind="caption" tone={tone}>
        {total ? `${label} · ${words.share(loaded, total)}` : label}
      </Text>
      <ProgressBar label={label} done={loaded} total={total} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  download: { gap: 4, paddingVertical: 3 },
});
