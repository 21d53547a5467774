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

  /** The `{ uri, base64 }` of the part of a picture that `crop` gives in fractions. */
  cutOut: (uri, crop) =>
    edited(uri, (context, size) => context.crop(inPixels(crop, size)), {
      ...AS_JPEG,
      base64: true,
    }),

  /** The `{ uri }` of a PNG of this view. */
  async ofView(view) {
    const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS gives a bare path.
    return { uri: file.startsWith('/') ? `file://${file}` : file };
  },
};

function shrunk(picked) {
  return picked?.assets ? edited(picked.assets[0].uri, shrink, AS_JPEG) : {};
}

function shrink(context, size) {
  const longEdge = size.width >= size.height ? 'width' : 'height';
  context.resize({ [longEdge]: Math.min(size[longEdge], LONG_EDGE_PX) });
}

/** Rounded down, because Android refuses a crop that reaches outside the picture. */
function inPixels(crop, size) {
  return {
    originX: Math.floor(crop.x * size.width),
    originY: Math.floor(crop.y * size.height),
    width: Math.floor(crop.width * size.width),
    height: Math.floor(crop.height * size.height),
  };
}

async function edited(source, edit, saveOptions) {
  const context = ImageManipulator.manipulate(source);
  // The picker's width and height can be zero, so the decoded picture is measured.
  const original = await context.renderAsync();
  edit(context, original);
  const image = await context.renderAsync();
  const { uri, base64 } = await image.saveAsync(saveOptions);
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { uri, base64 };
}
