import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

/** Hides a decoder page. However many slots are mounted for one `link`, one page runs. */
export function DecoderSlot({ link, children }) {
  const host = useId();
  const { hosts, restarts } = useStore(link.store);
  useEffect(() => link.addHost(host), [link, host]);

  if (hosts[0] !== host) return null;
  return (
    <View key={restarts} style={styles.hidden} aria-hidden>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The system may suspend a WebView that has no size.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
