import { toBuffer } from 'bwip-js';

/** A clean PNG of one code, from bwip-js's options. */
export function draw(drawing) {
  return toBuffer({ scale: 2, padding: 16, backgroundcolor: 'FFFFFF', ...drawing });
}

export function valuesOf(codes) {
  return codes.map(({ value }) => value);
}

export function numbered(count, ...symbologies) {
  return Array.from({ length: count }, (_, index) => ({
    value: String(70_314_200 + index),
    symbology: symbologies[index % symbologies.length],
  }));
}
