import { listWords } from '@scanstead/client/admin/words/lists.js';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { useHasRoomInRow } from '../hooks/useRoom.js';
import { strings } from '../locales/index.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Fills a screen that has nothing to list. `action` holds the props of the next step's Button. */
export function EmptyState({ icon, title, message, action }) {
  const hasRoom = useHasRoomInRow();
  return (
    <View style={styles.centred}>
      {hasRoom ? <Icon name={icon} size={52} /> : null}
      <Text kind="heading" role="heading" style={styles.words}>
        {title}
      </Text>
      <Text muted style={styles.words}>
        {message}
      </Text>
      {action ? <Button {...action} style={styles.action} /> : null}
    </View>
  );
}

export function LoadingState() {
  return (
    <View style={styles.centred}>
      <ActivityIndicator
        size="large"
        color={usePalette().accent.ink}
        aria-label={strings.common.loading}
      />
    </View>
  );
}

export function FailedState({ error, onRetry }) {
  return (
    <EmptyState
      icon={error.kind === 'unavailable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={strings.common.couldNotLoad}
      message={error.message}
      action={{ label: strings.common.tryAgain, onPress: onRetry }}
    />
  );
}

/** Shows a TanStack query's loading or failed state, and `children(data)` once there is data. */
export function Loaded({ query: { data, error, isRefetchError, refetch }, children }) {
  if (data === undefined) {
    return error ? <FailedState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  const retry = { label: strings.common.retry, onPress: refetch };
  return (
    <>
      <Banner
        tone="warning"
        message={isRefetchError && listWords.outOfDate(error)}
        action={retry}
      />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.inCard,
  },
  words: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: spacing.betweenSections, paddingHorizontal: 24 },
});
