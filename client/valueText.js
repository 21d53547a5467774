import { GROUP_SEPARATOR } from '@scanstead/core/barcodes/gs1.js';

/** A scanned value for display. Fonts have no sign for GS1's separator, and draw an empty box. */
export function valueText(value) {
  return value.replaceAll(GROUP_SEPARATOR, '‹GS›');
}
