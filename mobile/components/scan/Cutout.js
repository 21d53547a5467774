import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { corners } from '../../constants/metrics.js';
import { atBox, overCamera } from '../../constants/overCamera.js';
import { centredIn } from '../../scanning/boxes.js';
import { Corners } from './AimFrame.js';

/** Dims all but a window of `size` in the middle of the view. */
export function Cutout({ view, size }) {
  const window = centredIn(view, size);
  const shade = `M0 0H${view.width}V${view.height}H0Z ${roundedOutline(window, corners.button)}`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width={view.width} height={view.height}>
        <Path d={shade} fill={overCamera.shade} fillRule="evenodd" />
      </Svg>
      <View style={atBox(window)}>
        <Corners colour={overCamera.ink} />
      </View>
    </View>
  );
}

function roundedOutline({ x: left, y: top, width, height }, radius) {
  const right = left + width;
  const bottom = top + height;
  const arcTo = (x, y) => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius} ${arcTo(right, top + radius)}`,
    `V${bottom - radius} ${arcTo(right - radius, bottom)}`,
    `H${left + radius} ${arcTo(left, bottom - radius)}`,
    `V${top + radius} ${arcTo(left + radius, top)}Z`,
  ].join(' ');
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
