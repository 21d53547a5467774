import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';

const LONG_EDGE_PX = 1600;
const AS_JPEG = { format: SaveFormat.JPEG, compress: 0.8 };

/** Each picture is a temporary file, for `mediaFiles` to keep. */
export const photos = {
  /** Resolves to `{ uri }`, to `{ denied: true }`, or to `{}` when the user cancels. */
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? shrunk(await launchCameraAsync()) : { denied: true };
  },

  /** The `{ uri }` of a photo during which Android closed the app, or `{}`. */
  recover: async () => shrunk(await getPendingResultAsync()),

  /** The `{ uri }` of a PNG of this view. */
  async ofView(view) {
    const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS gives a bare path.
    return { uri: file.startsWith('/') ? `file://${file}` : file };
  },
};

async function shrunk(picked) {
  if (!picked?.assets) return {};
  const context = ImageManipulator.manipulate(picked.assets[0].uri);
  // The picker's width and height can be zero, so the decoded picture is measured.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longEdge]: Math.min(original[longEdge], LONG_EDGE_PX) });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync(AS_JPEG);
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { uri };
}
