import { useImperativeHandle, useMemo, useRef, useState } from 'react';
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

/** What was drawn becomes a picture when the operator leaves the step. */
export function SignatureAnswer({ ref, question, answer, onChange }) {
  const { photos, mediaFiles } = useDevice();
  const frame = usePictureFrame('signature');
  const paper = useRef(null);
  const [outline, setOutline] = useState('');
  const pen = useMemo(() => penGesture((step) => setOutline((drawn) => drawn + step)), []);

  async function finish() {
    if (!outline) return null;
    try {
      const { uri } = await photos.ofView(paper.current);
      const mediaPath = await mediaFiles.keep(uri, 'png');
      setOutline('');
      return { mediaPath };
    } catch (cause) {
      throw new Error(words.failed, { cause });
    }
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
function penGesture(draw) {
  const point = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => draw(`M${point(touch)}L${point(touch)}`))
    .onUpdate((touch) => draw(`L${point(touch)}`));
}

const styles = StyleSheet.create({
  paper: { flex: 1, justifyContent: 'center', backgroundColor: PAPER.ground },
  hint: { color: PAPER.hint, textAlign: 'center' },
});
