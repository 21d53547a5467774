import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useReducer,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { AnswerPicture, PAPER, usePictureFrame } from './AnswerPicture.js';

const words = strings.questions.signature;
const PEN = {
  fill: 'none',
  stroke: PAPER.ink,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** A tap or a slip of the finger covers fewer points than this. */
const SMALLEST_SIGNATURE = 24;

/**
 * After each stroke the answer holds the `outline`, so that a draft keeps it. It becomes a picture when
 * the operator leaves the step.
 */
export function SignatureAnswer({ ref, question, answer, onChange }) {
  const { photos, mediaFiles } = useDevice();
  const frame = usePictureFrame('signature');
  const paper = useRef(null);
  const [outline, setOutline] = useState(answer.outline ?? '');
  const [strokes, countStroke] = useReducer((count) => count + 1, 0);
  const pen = useMemo(
    () => penGesture((step) => setOutline((drawn) => drawn + step), countStroke),
    [],
  );

  const keepOutline = useEffectEvent(() => onChange({ outline }));
  useEffect(() => {
    if (strokes > 0) keepOutline();
  }, [strokes]);

  async function keepPicture() {
    try {
      const { uri } = await photos.ofView(paper.current);
      return await mediaFiles.keep(uri, 'png');
    } catch (cause) {
      throw new Error(words.failed, { cause });
    }
  }

  async function finish() {
    if (!outline) return null;
    const finished = sizeOf(outline) < SMALLEST_SIGNATURE ? {} : { mediaPath: await keepPicture() };
    setOutline('');
    return finished;
  }
  useImperativeHandle(ref, () => ({ finish }));

  function startAgain() {
    setOutline('');
    onChange({});
  }

  return (
    <>
      {answer.mediaPath ? (
        <AnswerPicture type="signature" prompt={question.prompt} mediaPath={answer.mediaPath} />
      ) : (
        <GestureDetector gesture={pen}>
          <View accessible aria-label={words.pad} collapsable={false} style={frame}>
            <View ref={paper} collapsable={false} style={styles.paper}>
              {outline ? null : <Text style={styles.hint}>{words.hint}</Text>}
              <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Path d={outline} {...PEN} />
              </Svg>
            </View>
          </View>
        </GestureDetector>
      )}
      <Button
        kind="secondary"
        icon="refresh"
        label={words.again}
        disabled={!outline && !answer.mediaPath}
        onPress={startAgain}
      />
    </>
  );
}

/** Gives `draw` each step of an SVG path. It starts at once, so the screen does not scroll instead. */
function penGesture(draw, onLifted) {
  const point = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => draw(`M${point(touch)}L${point(touch)}`))
    .onUpdate((touch) => draw(`L${point(touch)}`))
    .onFinalize(() => onLifted());
}

/** The longer side of the box around an outline. */
function sizeOf(outline) {
  const points = outline
    .split(/[ML]/)
    .slice(1)
    .map((point) => point.split(' ').map(Number));
  const span = (numbers) => Math.max(...numbers) - Math.min(...numbers);
  return Math.max(span(points.map(([x]) => x)), span(points.map(([, y]) => y)));
}

const styles = StyleSheet.create({
  paper: { flex: 1, justifyContent: 'center', backgroundColor: PAPER.ground },
  hint: { paddingHorizontal: 12, color: PAPER.hint, textAlign: 'center' },
});
