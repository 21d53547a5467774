import { spellCameraRead } from '@scanstead/core/barcodes/reads.js';
import { Platform } from 'react-native';
import { boxAround } from '../scanning/boxes.js';

/**
 * An event of expo-camera holds one code. iOS gives no corners for PDF417, Code 39 and Codabar.
 *
 * @returns {import('../scanning/types.js').Read[]}
 */
export function readsOfEvent(event, { symbologies, view, facing, isTurned }) {
  const read = { ...spellCameraRead(event, symbologies), captureType: 'camera' };
  if (!read.value) return [];
  const box = boxAround(event.cornerPoints);
  if (Platform.OS !== 'android') return [{ ...read, box }];

  // Android mirrors the front camera's picture, but not the positions in it.
  const placed = box && facing === 'front' ? mirrored(box, view) : box;
  return [{ ...read, box: placed, mayBeTurned: true, isTurned }];
}

function mirrored(box, view) {
  return { ...box, x: view.width - box.x - box.width };
}
