import { boxAround } from '@scanstead/core/boxes.js';
import { spellCameraRead } from '@scanstead/core/reads.js';
import { Platform } from 'react-native';

/** Android turns positions with the phone, though the screen stays upright, and does not say so. */
const mayBeTurned = Platform.OS === 'android';

/** An event of expo-camera holds one code. iOS gives no corners for PDF417, Code 39 and Codabar. */
export function readsOfEvent(event, symbologies) {
  const read = spellCameraRead(event, symbologies);
  if (!read.value) return [];
  return [{ ...read, captureType: 'camera', box: boxAround(event.cornerPoints), mayBeTurned }];
}
