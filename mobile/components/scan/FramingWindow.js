import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { heights } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { strings } from '../../locales/index.js';
import { centredIn } from '../../scanning/boxes.js';
import { Icon } from '../Icon.js';
import { Cutout } from './Cutout.js';

const SMALLEST_SIDE = 64;
/** Keeps the handle clear of the screen's edge and of the bars above and below. */
const LARGEST_SHARE = { width: 0.88, height: 0.5 };

/** `onResize` gets a function that gives the new size from the present one. */
export function FramingWindow({ view, size, onResize }) {
  const { x, y, width } = centredIn(view, size);
  // The window stays in the middle, so it grows on both sides of the finger's move.
  const drag = Gesture.Pan()
    .withTestId('resize-window')
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      onResize((before) => ({
        width: limited(before.width + 2 * changeX, view.width * LARGEST_SHARE.width),
        height: limited(before.height - 2 * changeY, view.height * LARGEST_SHARE.height),
      })),
    );

  return (
    <>
      <Cutout view={view} size={size} />
      <GestureDetector gesture={drag}>
        <View
          aria-label={strings.scan.window.resize}
          style={[styles.handle, { left: x + width, top: y }]}
        >
          <View style={styles.knob}>
            <Icon name="resize" size={16} color={overCamera.onInk} />
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

function limited(side, largest) {
  return Math.min(Math.max(side, SMALLEST_SIDE), largest);
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: heights.touch,
    height: heights.touch,
    margin: -heights.touch / 2,
    padding: 8,
  },
  knob: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: heights.touch / 2,
    backgroundColor: overCamera.ink,
  },
});
