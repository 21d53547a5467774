/**
 * What a reader got from one barcode, tag or line of text. Once saved, it is a scan.
 *
 * @typedef {object} Read
 * @property {string} value The text as printed, spelled the same whichever reader decoded it.
 * @property {'camera' | 'keyboard' | 'nfc' | 'ocr' | 'manual'} captureType
 * @property {string} [symbology] The type of barcode, or `unknown`.
 * @property {Record<string, string> | null} [gs1] GS1 fields by application identifier.
 * @property {Box | null} [box] Where the camera saw it. iOS gives no place for some types.
 * @property {boolean} [partial] The live camera left characters out, which only a still can read.
 * @property {boolean} [mayBeTurned] On Android, `box` turns with the phone though the screen does not.
 * @property {boolean} [isTurned] The phone is held that way now, so `box` must not be drawn.
 */

/**
 * In points in the camera's view, and in fractions of the picture in a still.
 *
 * @typedef {{ x: number, y: number, width: number, height: number }} Box
 */
