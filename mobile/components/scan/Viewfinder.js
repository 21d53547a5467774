import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { corners } from '../../constants/metrics.js';
import { atBox, overCamera } from '../../constants/overCamera.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useDevice } from '../../contexts/PhoneContext.js';

/**
 * The camera's picture with a box on each code in view, under `children`. `camera` is from
 * `useCamera` and `reader` from `useLiveReader`. The camera runs only while `on`.
 */
export function Viewfinder({ on, camera, reader, torch = false, zoom = 0, style, children }) {
  const { Camera, DecoderHost } = useDevice();
  const backgroundColor = usePalette().ground;

  function measure({ nativeEvent: { layout } }) {
    if (layout.width > 0) camera.setView({ width: layout.width, height: layout.height });
  }

  return (
    <View onLayout={measure} style={[styles.viewfinder, { backgroundColor }, style]}>
      <DecoderHost />
      {on ? (
        <Camera
          symbologies={camera.symbologies}
          torch={torch}
          zoom={zoom}
          onStatus={camera.setStatus}
          onReads={reader.onReads}
        />
      ) : null}
      <Highlights sights={reader.sights} />
      {children}
    </View>
  );
}

function Highlights({ sights }) {
  const codes = useStore(sights, (inView) => inView.codes);
  return codes.map(({ value, box, wanted }) => (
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
