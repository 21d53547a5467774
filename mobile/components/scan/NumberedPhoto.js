import { Image, StyleSheet, View } from 'react-native';
import { corners } from '../../constants/metrics.js';
import { atBox, overCamera } from '../../constants/overCamera.js';
import { strings } from '../../locales/index.js';
import { boxAround, cornersOf, placedIn } from '../../scanning/boxes.js';
import { Text } from '../Text.js';

/** Leaves room for the numbers of the outermost codes. */
const MARGIN = 22;
/** Past this many codes, full-size numbers would hide each other. */
const CROWDED = 30;
const MOST_POINTS_PER_PIXEL = 0.5;
/** In a colour that no verdict has. */
const UNREAD = {
  number: '?',
  colours: { fill: overCamera.wanted, onFill: overCamera.onInk },
  borderStyle: 'dashed',
};

/**
 * The part of a still that holds the codes, at `size`, with a numbered box on each of `marks`:
 * `{ box, colours }`. Each box in `unread` gets a question mark.
 */
export function NumberedPhoto({ picture, marks, unread = [], size }) {
  const shown = [
    ...marks.map(({ box, colours }, index) => ({ box, colours, number: index + 1 })),
    ...unread.map((box) => ({ box, ...UNREAD })),
  ];
  const placed = placeToShow(boxAround(shown.flatMap(({ box }) => cornersOf(box))), picture, size);
  return (
    <View accessible role="img" aria-label={strings.scan.batch.photo} style={[styles.frame, size]}>
      <Image source={{ uri: picture.uri }} style={atBox(placed)} />
      {shown.map(({ box, colours, number, borderStyle }, index) => (
        <View
          key={index}
          style={[
            atBox(placedIn(placed, box)),
            styles.box,
            { borderColor: colours.fill, borderStyle },
          ]}
        >
          <CodeNumber
            number={number}
            colours={colours}
            style={shown.length > CROWDED ? styles.tinyNumber : styles.numberOnPhoto}
          />
        </View>
      ))}
    </View>
  );
}

export function CodeNumber({ number, colours: { fill, onFill }, style }) {
  return (
    <Text
      kind="section"
      allowFontScaling={false}
      style={[styles.number, { backgroundColor: fill, color: onFill }, style]}
    >
      {number}
    </Text>
  );
}

/** Where the whole picture goes so that `part` of it fills the frame. */
function placeToShow(part, picture, frame) {
  const scale = Math.min(
    MOST_POINTS_PER_PIXEL,
    (frame.width - 2 * MARGIN) / (part.width * picture.width),
    (frame.height - 2 * MARGIN) / (part.height * picture.height),
  );
  const width = picture.width * scale;
  const height = picture.height * scale;
  const x = frame.width / 2 - (part.x + part.width / 2) * width;
  const y = frame.height / 2 - (part.y + part.height / 2) * height;
  return { x, y, width, height };
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: corners.rowGroup, backgroundColor: overCamera.ground },
  box: { borderWidth: 2, borderRadius: 4 },
  number: { width: 32, lineHeight: 32, borderRadius: 10, overflow: 'hidden', textAlign: 'center' },
  numberOnPhoto: {
    position: 'absolute',
    top: -12,
    left: -8,
    width: 22,
    lineHeight: 18,
    borderRadius: 6,
    fontSize: 12,
  },
  tinyNumber: {
    position: 'absolute',
    top: -4,
    left: -3,
    width: 18,
    lineHeight: 11,
    borderRadius: 3,
    fontSize: 9,
  },
});
