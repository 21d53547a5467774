import { File } from 'expo-file-system';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { Dimensions } from 'react-native';

const OPTIONS = { base64: true, quality: 0.8, shutterSound: false };
/** On Android a picture asked for while the camera restarts never comes. */
const TIMEOUT = { milliseconds: 8_000, message: 'The camera gave no picture.' };

// iOS refuses a picture while another is being taken.
const oneAtATime = pLimit(1);
let lastFile = null;

/**
 * One full-size picture from a CameraView: `{ uri, base64, width, height, isSideways }`. A picture
 * turns with the phone even when the screen does not. Its file lasts until the next, so that a still
 * every second does not fill the phone.
 */
export function takeStill(cameraView) {
  return oneAtATime(async () => {
    const picture = await pTimeout(cameraView.takePictureAsync({ ...OPTIONS }), TIMEOUT);
    if (lastFile?.exists) lastFile.delete();
    lastFile = new File(picture.uri);
    return { ...picture, isSideways: isWide(picture) !== isWide(Dimensions.get('screen')) };
  });
}

function isWide({ width, height }) {
  return width > height;
}
