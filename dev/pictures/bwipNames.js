const NAMES = { qr: 'qrcode', aztec: 'azteccode', itf: 'interleaved2of5', upc_a: 'upca' };

/** What bwip-js calls a barcode type. Most go by our own id. */
export function bwipNameOf(symbology) {
  return NAMES[symbology] ?? symbology;
}
