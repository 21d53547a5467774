import { namedSymbologies } from '@scanstead/core/barcodes/rules.js';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { corners } from '../../constants/metrics.js';
import { atBox, overCamera } from '../../constants/overCamera.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { useLens } from '../../hooks/scan/useLens.js';
import { isRunning } from '../../scanning/camera.js';
import { FittedText } from '../Text.js';

/**
 * The camera's picture with a box on each code in view, under `children`. The camera runs only while
 * `on`, and gives the reads of each frame to `liveReader`.
 */
export function Viewfinder(props) {
  const { on, service, camera, liveReader, torch = false, readsText, style, children } = props;
  const { Camera, DecoderHost } = useDevice();
  const { isFront, zoomStep } = useLens();
  const view = useStore(camera.store, (state) => state.view);
  const cameraRuns = useStore(camera.store, isRunning);
  const backgroundColor = usePalette().ground;

  useEffect(() => (cameraRuns ? liveReader.start() : undefined), [liveReader, cameraRuns]);

  function measure({ nativeEvent: { layout } }) {
    if (layout.width > 0) camera.setView({ width: layout.width, height: layout.height });
  }

  return (
    <View onLayout={measure} style={[styles.viewfinder, { backgroundColor }, style]}>
      <DecoderHost withText={readsText} />
      {on ? (
        <Camera
          view={view}
          facing={isFront ? 'front' : 'back'}
          symbologies={namedSymbologies(service)}
          torch={torch && !isFront}
          zoomStep={zoomStep}
          onStatus={camera.setStatus}
          onReads={liveReader.onReads}
        />
      ) : null}
      <Highlights codesInView={liveReader.codesInView} />
      <FittedText>{children}</FittedText>
    </View>
  );
}

function Highlights({ codesInView }) {
  const codes = useStore(codesInView, (inView) => inView.codes);
  const placed = codes.filter(({ box }) => box);
  return placed.map(({ value, box, wanted }) => (
    <View
      key={value}
      testID="highlight"
      style={[atBox(box), styles.highlight, wanted && styles.wanted]}
    />
  ));
}

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden', borderRadius: corners.card },
  highlight: {
    minHeight: 4,
    borderRadius: 4,
    opacity: 0.35,
    backgroundColor: overCamera.unwanted,
    pointerEvents: 'none',
  },
  wanted: { backgroundColor: overCamera.wanted },
});
