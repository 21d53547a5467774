import { createTurns } from '@scanstead/core/turns.js';
import { File } from 'expo-file-system';

const OPTIONS = { base64: true, quality: 0.8, shutterSound: false };
/** On Android a picture asked for while the camera restarts never comes. */
const TIMEOUT_MS = 8_000;

// iOS refuses a picture while another is being taken.
const inTurn = createTurns();
let lastFile = null;

/**
 * One full-size, upright picture from a CameraView: `{ uri, base64, width, height }`. Its file
 * lasts until the next, so that paced stills do not fill the phone.
 */
export function takeStill(cameraView) {
  return inTurn(async () => {
    const picture = await withinTime(cameraView.takePictureAsync({ ...OPTIONS }));
    if (lastFile?.exists) lastFile.delete();
    lastFile = new File(picture.uri);
    return picture;
  });
}

function withinTime(taking) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The camera gave no picture.')), TIMEOUT_MS);
    taking.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
