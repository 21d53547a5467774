/** What a keyboard scanner gives when it sends no AIM prefix, and what tags and text have. */
export const UNKNOWN_SYMBOLOGY = 'unknown';

/**
 * The types that every reader can tell apart. A variant that some readers cannot see, such as
 * GS1-128, ISBN or ITF-14, goes by its family's id. `live` is expo-camera's name for the type, and
 * a type without one is read from stills only.
 */
export const SYMBOLOGIES = [
  { id: 'qr', label: 'QR Code', live: 'qr' },
  { id: 'datamatrix', label: 'Data Matrix', live: 'datamatrix' },
  { id: 'aztec', label: 'Aztec', live: 'aztec' },
  { id: 'pdf417', label: 'PDF417', live: 'pdf417' },
  { id: 'code128', label: 'Code 128', live: 'code128' },
  { id: 'code39', label: 'Code 39', live: 'code39' },
  { id: 'code93', label: 'Code 93', live: 'code93' },
  { id: 'codabar', label: 'Codabar', live: 'codabar' },
  { id: 'itf', label: 'ITF', live: 'itf14' },
  { id: 'ean13', label: 'EAN-13', live: 'ean13' },
  { id: 'ean8', label: 'EAN-8', live: 'ean8' },
  { id: 'upc_a', label: 'UPC-A', live: 'upc_a' },
  { id: 'upc_e', label: 'UPC-E', live: 'upc_e' },
  { id: 'code32', label: 'Code 32', live: 'code39' },
  { id: 'pzn', label: 'PZN', live: 'code39' },
  { id: 'databar', label: 'GS1 DataBar' },
  { id: 'microqr', label: 'Micro QR Code' },
  { id: 'rmqr', label: 'rMQR Code' },
  { id: 'micropdf417', label: 'MicroPDF417' },
  { id: 'aztec_rune', label: 'Aztec Rune' },
  { id: 'maxicode', label: 'MaxiCode' },
  { id: 'telepen', label: 'Telepen' },
  { id: 'dxfilmedge', label: 'DX Film Edge' },
];

export const SYMBOLOGY_IDS = SYMBOLOGIES.map(({ id }) => id);

export function symbologyLabel(id) {
  if (id === UNKNOWN_SYMBOLOGY) return 'Unknown type';
  return SYMBOLOGIES.find((symbology) => symbology.id === id)?.label ?? id;
}

/** The id for a name as people write it ("QR Code", "ean-13"), or undefined. */
export function symbologyIdOf(name) {
  const isName = (known) => known && lettersAndDigits(known) === lettersAndDigits(name);
  return SYMBOLOGIES.find(({ id, label, live }) => [id, label, live].some(isName))?.id;
}

function lettersAndDigits(name) {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Whether a list of ids lets a type through. An empty list lets all through. */
export function allowsSymbology(ids, symbology) {
  if (ids.length === 0 || symbology === UNKNOWN_SYMBOLOGY) return true;
  // An EAN-13 that starts with a zero has the very same bars as a UPC-A.
  return ids.includes(symbology) || (symbology === 'upc_a' && ids.includes('ean13'));
}

/** expo-camera's `barcodeTypes` for a list of ids. */
export function liveTypesFor(ids) {
  const wanted = SYMBOLOGIES.filter(({ id, live }) => live && allowsSymbology(ids, id));
  return [...new Set(wanted.map(({ live }) => live))];
}

/** Whether the list names a type that the live camera cannot read. */
export function needsStills(ids) {
  return SYMBOLOGIES.some(({ id, live }) => !live && ids.includes(id));
}
