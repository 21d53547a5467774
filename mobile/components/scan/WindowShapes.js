import { StyleSheet, View } from 'react-native';
import { useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { WINDOW_SHAPES } from '../../scanning/modes.js';
import { resizeWindow } from '../../scanning/session/controls.js';
import { readMethodOf } from '../../scanning/session/selectors.js';
import { Segments } from './Segments.js';

const SHAPES = Object.entries(WINDOW_SHAPES).map(([name, shape]) => ({
  value: shape,
  label: strings.scan.window[name],
}));

/** Square or Band, for Framing's window. A card takes their room. */
export function WindowShapes() {
  const session = useScanSession();
  const size = useScanState(({ window }) => window);
  const isOffered = useScanState(
    (state) => readMethodOf(state) === 'framing' && !state.service.kiosk && !state.outcome,
  );
  if (!isOffered) return null;
  return (
    <View style={styles.centred}>
      <Segments
        options={SHAPES}
        value={size}
        onChange={(shape) => resizeWindow(session, () => shape)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});
