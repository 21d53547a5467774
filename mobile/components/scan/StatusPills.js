import { formatCount } from '@scanstead/core/common/text.js';
import { StyleSheet, View } from 'react-native';
import { useStatus } from '../../contexts/PhoneContext.js';
import { useScanService, useScanState } from '../../contexts/ScanSessionContext.js';
import { useIsShortWindow } from '../../hooks/useRoom.js';
import { strings } from '../../locales/index.js';
import { Pill } from './Pill.js';

const words = strings.scan.pills;

/** What the operator should know about this phone's sync, and the running tally of auto-next. */
export function StatusPills() {
  const service = useScanService();
  const isOffline = useStatus(({ connected, reachable }) => !connected || !reachable);
  // A second row of pills would leave a small phone's card no room.
  const isCrowded = useIsShortWindow() && isOffline;
  const showsTally = service.autoNext && !service.kiosk && !isCrowded;
  const tally = useScanState((state) => (showsTally ? state.tally : null));
  const unsent = useStatus((status) => status.unsent.scans);
  const failed = useStatus((status) => status.unsent.failed);
  const percent = useStatus(({ feeds }) => percentDownloaded(service, feeds));

  const pills = [
    tally && {
      icon: 'checkmark-circle',
      tone: 'good',
      label: words.accepted(formatCount(tally.accepted)),
    },
    tally?.refused && {
      icon: 'close-circle',
      tone: 'bad',
      label: words.refused(formatCount(tally.refused)),
    },
    isOffline && { icon: 'cloud-offline', tone: 'warning', label: words.offline },
    percent !== null && { icon: 'download', tone: 'warning', label: words.downloading(percent) },
    failed && { icon: 'alert-circle', tone: 'bad', label: words.failed(formatCount(failed)) },
    unsent && { icon: 'cloud-upload', tone: 'neutral', label: words.unsent(formatCount(unsent)) },
  ].filter(Boolean);

  return (
    <View style={styles.pills}>
      {pills.map((pill) => (
        <Pill key={pill.icon} inBar {...pill} />
      ))}
    </View>
  );
}

/** Null when there is no list to wait for. */
function percentDownloaded({ databaseId }, feeds) {
  const feed = feeds[databaseId];
  if (!databaseId || feed?.complete) return null;
  return feed?.total ? Math.floor(100 * Math.min(feed.loaded / feed.total, 1)) : 0;
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, pointerEvents: 'none' },
});
