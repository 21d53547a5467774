// Our ids by zxing's names.

/** Plain `Code39` is left out because it rewrites pairs such as `+A`, which corrupts HIBC codes. */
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
};
const STACKED = {
  PDF417: 'pdf417',
  MicroPDF417: 'micropdf417',
  DataBar: 'databar',
  DXFilmEdge: 'dxfilmedge',
};
const SQUARES = {
  QRCode: 'qr',
  MicroQRCode: 'microqr',
  RMQRCode: 'rmqr',
  DataMatrix: 'datamatrix',
  Aztec: 'aztec',
};
const AZTEC_RUNE_PREFIX = ']zC';
const IDS = { ...BARS, ...STACKED, ...SQUARES, MaxiCode: 'maxicode', Code39: 'code39' };

/** One line across the bars holds the whole code. */
export const BAR_FORMATS = Object.keys(BARS);
/** Several rows of bars. */
export const STACKED_FORMATS = Object.keys(STACKED);
/** A grid of square cells. */
export const SQUARE_FORMATS = Object.keys(SQUARES);
export const ALL_FORMATS = [...Object.keys({ ...BARS, ...STACKED, ...SQUARES }), 'MaxiCode'];
/** Our ids of the types that are never stacked. */
export const TYPES_OF_ONE_LINE = Object.values(BARS).filter((id) => id !== BARS.DataBar);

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
