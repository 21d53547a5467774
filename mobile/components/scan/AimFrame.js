import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { corners } from '../../constants/metrics.js';
import { overCamera, verdictColours } from '../../constants/overCamera.js';
import { centredIn, widened } from '../../scanning/boxes.js';
import { verdictOf } from '../../scanning/outcomeFacts.js';

const AT_REST = { smallestSide: 190, shareOfView: 0.4 };
const ROOM_AROUND_CODE = 14;
const SPRING = { duration: 220, dampingRatio: 0.8 };
const BREATH = { scale: 1.05, timing: { duration: 1_100 } };
const CLOSING = { scale: 0.86, timing: { duration: 130 } };
const SHAKE = { offsets: [-9, 9, -6, 6, 0], timing: { duration: 55 } };

/** Four corners that breathe, spring onto a code, close on a save and shake on a duplicate. */
export function AimFrame({ view, codesInView, outcome }) {
  const isStill = useReducedMotion();
  const target = useStore(codesInView, ({ codes }) => codes.find(({ wanted }) => wanted)?.box);
  const { x, y, width, height } =
    target && !isStill ? widened(target, ROOM_AROUND_CODE) : atRestIn(view);
  const placement = useAnimatedStyle(() => ({
    left: withSpring(x, SPRING),
    top: withSpring(y, SPRING),
    width: withSpring(width, SPRING),
    height: withSpring(height, SPRING),
  }));
  const motion = useMotion(outcome, isStill);
  const aiming = target ? overCamera.wanted : overCamera.ink;
  const tone = outcome ? verdictOf(outcome).tone : 'neutral';

  return (
    <Animated.View style={[styles.frame, placement, motion]}>
      <Corners colour={tone === 'neutral' ? aiming : verdictColours[tone].fill} />
    </Animated.View>
  );
}

function atRestIn(view) {
  const share = AT_REST.shareOfView * Math.min(view.width, view.height);
  const side = Math.max(share, AT_REST.smallestSide);
  return centredIn(view, { width: side, height: side });
}

function useMotion(outcome, isStill) {
  const scale = useSharedValue(1);
  const shift = useSharedValue(0);

  useEffect(() => {
    if (isStill) return undefined;
    scale.set(1);
    if (!outcome) {
      scale.set(withRepeat(withTiming(BREATH.scale, BREATH.timing), -1, true));
    } else if (outcome.scan?.result === 'duplicate') {
      shift.set(withSequence(...SHAKE.offsets.map((offset) => withTiming(offset, SHAKE.timing))));
    } else {
      scale.set(withRepeat(withTiming(CLOSING.scale, CLOSING.timing), 2, true));
    }
    return () => cancelAnimation(scale);
  }, [outcome, isStill, scale, shift]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }, { scale: scale.get() }],
  }));
}

export function Corners({ colour }) {
  return [styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft].map(
    (corner, index) => (
      <View
        key={index}
        style={[
          styles.corner,
          corner,
          { borderColor: colour, transform: [{ rotate: `${index * 90}deg` }] },
        ]}
      />
    ),
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: corners.button,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomRight: { bottom: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
});
