/**
 * Our ids by zxing's names. Plain `Code39` is left out because it rewrites pairs such as `+A`,
 * which corrupts HIBC codes.
 */
const BARS = {
  Code128: 'code128',
  Code39Std: 'code39',
  Code93: 'code93',
  Codabar: 'codabar',
  ITF: 'itf',
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  DataBar: 'databar',
  Telepen: 'telepen',
  DXFilmEdge: 'dxfilmedge',
  PDF417: 'pdf417',
  MicroPDF417: 'micropdf417',
};
const MATRIX = {
  QRCode: 'qr',
  MicroQRCode: 'microqr',
  RMQRCode: 'rmqr',
  DataMatrix: 'datamatrix',
  Aztec: 'aztec',
  MaxiCode: 'maxicode',
};
const AZTEC_RUNE_PREFIX = ']zC';
const IDS = { ...BARS, ...MATRIX, Code39: 'code39' };

/** Read along rows of pixels, so they must lie nearly level. */
export const BAR_FORMATS = Object.keys(BARS);
export const MATRIX_FORMATS = Object.keys(MATRIX);
export const ALL_FORMATS = [...BAR_FORMATS, ...MATRIX_FORMATS];

/** One of zxing's results as `spellRead` takes it. */
export function contentOf({ format, symbology, text, extra, symbologyIdentifier }) {
  const id = IDS[format] ?? IDS[symbology];
  return {
    // zxing's text for a UPC-E is the 13 digits that it stands for.
    text: format === 'UPCE' ? JSON.parse(extra).UPCE : text,
    symbology: symbologyIdentifier === AZTEC_RUNE_PREFIX ? 'aztec_rune' : id,
    prefix: symbologyIdentifier,
  };
}
