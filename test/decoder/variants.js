const GTIN = '09520000000011';
const PRODUCT = `(01)${GTIN}`;
const LOT = { text: `${PRODUCT}(10)L7(17)271231`, value: `01${GTIN}10L7\u001D17271231` };
const PRODUCT_ONLY = { text: PRODUCT, value: `01${GTIN}` };
const HIBC = { text: 'A123BJC5D6E71', value: '+A123BJC5D6E71G' };
const LINK = { text: `https://id.example.com/01/${GTIN}/10/L7` };
const TICKET = { text: 'TKT123456' };

/** By our id, then by name: what bwip-js draws, and the `value` where it is not the `text`. */
const FAMILIES = {
  qr: {
    'QR Code': { bcid: 'qrcode', text: 'Grüße 123' },
    'GS1 QR Code': { bcid: 'gs1qrcode', ...LOT },
    'GS1 Digital Link QR Code': { bcid: 'gs1dlqrcode', ...LINK },
    'HIBC QR Code': { bcid: 'hibcqrcode', ...HIBC },
  },
  microqr: { 'Micro QR Code': { bcid: 'microqrcode', ...TICKET } },
  rmqr: { 'rMQR Code': { bcid: 'rectangularmicroqrcode', version: 'R11x43', ...TICKET } },
  datamatrix: {
    'Data Matrix': { bcid: 'datamatrix', ...TICKET },
    'Rectangular Data Matrix': { bcid: 'datamatrixrectangular', ...TICKET },
    DMRE: { bcid: 'datamatrixrectangularextension', version: '8x48', ...TICKET },
    'GS1 DataMatrix': { bcid: 'gs1datamatrix', ...LOT },
    'Rectangular GS1 DataMatrix': { bcid: 'gs1datamatrixrectangular', ...LOT },
    'GS1 Digital Link Data Matrix': { bcid: 'gs1dldatamatrix', ...LINK },
    'HIBC Data Matrix': { bcid: 'hibcdatamatrix', ...HIBC },
    'Rectangular HIBC Data Matrix': { bcid: 'hibcdatamatrixrectangular', ...HIBC },
  },
  aztec: {
    Aztec: { bcid: 'azteccode', ...TICKET },
    'Compact Aztec': { bcid: 'azteccodecompact', ...TICKET },
    'HIBC Aztec': { bcid: 'hibcazteccode', ...HIBC },
  },
  aztec_rune: { 'Aztec Rune': { bcid: 'aztecrune', text: '125' } },
  pdf417: {
    PDF417: { bcid: 'pdf417', ...TICKET },
    'Compact PDF417': { bcid: 'pdf417compact', ...TICKET },
    'HIBC PDF417': { bcid: 'hibcpdf417', ...HIBC },
  },
  micropdf417: {
    MicroPDF417: { bcid: 'micropdf417', ...TICKET },
    'HIBC MicroPDF417': { bcid: 'hibcmicropdf417', ...HIBC },
  },
  maxicode: { MaxiCode: { bcid: 'maxicode', ...TICKET } },
  code128: {
    'Code 128': { bcid: 'code128', text: 'Tkt-123456' },
    'GS1-128': { bcid: 'gs1-128', ...LOT },
    'EAN-14': { bcid: 'ean14', ...PRODUCT_ONLY },
    'SSCC-18': { bcid: 'sscc18', text: '(00)095200000000000011', value: '00095200000000000011' },
    'HIBC Code 128': { bcid: 'hibccode128', ...HIBC },
  },
  code39: {
    'Code 39': { bcid: 'code39', ...TICKET },
    'Full ASCII Code 39': { bcid: 'code39ext', text: 'Ab12', value: 'A+B12' },
    'HIBC Code 39': { bcid: 'hibccode39', ...HIBC },
  },
  code32: { 'Code 32': { bcid: 'code32', text: '01234567', value: 'A012345676' } },
  pzn: {
    PZN7: { bcid: 'pzn', text: '123456', value: '-1234562' },
    PZN8: { bcid: 'pzn', pzn8: true, text: '1234567', value: '-12345678' },
  },
  code93: {
    'Code 93': { bcid: 'code93', includecheck: true, ...TICKET },
    'Full ASCII Code 93': { bcid: 'code93ext', includecheck: true, text: 'Ab12' },
  },
  codabar: { Codabar: { bcid: 'rationalizedCodabar', text: 'A123456B' } },
  itf: {
    'Interleaved 2 of 5': { bcid: 'interleaved2of5', text: '12345678' },
    'ITF-14': { bcid: 'itf14', text: GTIN },
    Leitcode: { bcid: 'leitcode', text: '21348075016401' },
    Identcode: { bcid: 'identcode', text: '563102430313' },
  },
  ean13: {
    'EAN-13': { bcid: 'ean13', text: '9520000000011' },
    ISBN: { bcid: 'isbn', text: '978-1-56581-231-4 52250', value: '9781565812314' },
    ISMN: { bcid: 'ismn', text: '979-0-2605-3211-3', value: '9790260532113' },
    ISSN: { bcid: 'issn', text: '0317-8471', value: '9770317847001' },
  },
  ean8: { 'EAN-8': { bcid: 'ean8', text: '95200002' } },
  upc_a: { 'UPC-A': { bcid: 'upca', text: '042100005264' } },
  upc_e: { 'UPC-E': { bcid: 'upce', text: '04252614' } },
  databar: {
    'DataBar Omnidirectional': { bcid: 'databaromni', ...PRODUCT_ONLY },
    'DataBar Truncated': { bcid: 'databartruncated', ...PRODUCT_ONLY },
    'DataBar Stacked': { bcid: 'databarstacked', ...PRODUCT_ONLY },
    'DataBar Stacked Omnidirectional': { bcid: 'databarstackedomni', ...PRODUCT_ONLY },
    'DataBar Limited': { bcid: 'databarlimited', ...PRODUCT_ONLY },
    'DataBar Expanded': { bcid: 'databarexpanded', ...LOT },
    'DataBar Expanded Stacked': { bcid: 'databarexpandedstacked', segments: 4, ...LOT },
  },
  telepen: {
    Telepen: { bcid: 'telepen', ...TICKET },
    'Telepen Numeric': { bcid: 'telepennumeric', text: '01234567' },
  },
};

export const VARIANTS = Object.entries(FAMILIES).flatMap(([symbology, variants]) =>
  Object.entries(variants).map(([name, { value, ...drawing }]) => {
    return { name, symbology, value: value ?? drawing.text, drawing };
  }),
);
