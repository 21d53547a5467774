import { Image, StyleSheet } from 'react-native';
import { corners } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useDevice } from '../../contexts/PhoneContext.js';

/** A signature is dark ink on white in dark mode too, because reports show the same picture. */
export const PAPER = { ground: '#FFFFFF', ink: '#12131A', hint: '#585E6E' };

/** The style of the frame around a `photo` or a `signature`. */
export function usePictureFrame(type) {
  const { well, line } = usePalette();
  const isSignature = type === 'signature';
  return [styles.frame, { backgroundColor: well, borderColor: line }, isSignature && styles.paper];
}

export function AnswerPicture({ type, prompt, mediaPath }) {
  return (
    <Image
      alt={prompt}
      source={{ uri: useDevice().mediaFiles.uriOf(mediaPath) }}
      resizeMode="contain"
      style={usePictureFrame(type)}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: corners.input,
    borderWidth: 1,
    overflow: 'hidden',
  },
  paper: { aspectRatio: 16 / 9, backgroundColor: PAPER.ground },
});
