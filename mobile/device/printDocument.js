import { INCH } from '@scanstead/core/labels/sheets.js';
import { printAsync } from 'expo-print';

const POINTS_PER_INCH = 72;
/** Android would otherwise enlarge the text by the phone's font size setting. */
const TRUE_TEXT_SIZE = { textZoom: 100 };
/** iOS rejects with this when the user closes the dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog. The `paper`'s width and height are in millimetres. */
export async function printDocument({ html, paper }) {
  const size = { width: inPoints(paper.width), height: inPoints(paper.height) };
  try {
    await printAsync({ html, ...size, ...TRUE_TEXT_SIZE });
  } catch (error) {
    if (error.code !== CANCELLED) throw error;
  }
}

function inPoints(millimetres) {
  return Math.round((millimetres / INCH) * POINTS_PER_INCH);
}
