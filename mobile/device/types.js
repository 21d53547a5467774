/**
 * The parts of a phone that an entry point hands to the app. index.js has the real ones.
 *
 * @typedef {object} Device
 * @property {string} serverUrl
 * @property {string} platform
 * @property {string} appVersion
 * @property {() => number} now The phone's own clock, in milliseconds.
 * @property {() => string} newId A random UUID.
 * @property {(text: string) => Promise<string>} sha256
 * @property {() => Promise<object>} openDatabase SQLite.
 * @property {object} keyValues AsyncStorage.
 * @property {object} network `subscribe` tells when a connection comes or goes.
 * @property {Function} Camera The component that shows the live picture and reports its codes.
 * @property {Function} DecoderHost The hidden page in which `stillDecoder` and `textReader` run.
 * @property {object} stillDecoder `readCodes` finds every barcode in a picture.
 * @property {(uri: string, crop: object) => Promise<{ base64: string }>} cutStill
 * @property {object} textReader `readText` reads the printed text in a picture.
 * @property {Nfc} nfc
 * @property {() => boolean} hasFocusedField Whether any text field would get a scanner's keys.
 * @property {object} location `watch` gives each place, or null for none.
 * @property {object} feedback The `sound` and the `haptic` of a result.
 * @property {() => () => void} stayAwake Keeps the screen on until the returned function is called.
 * @property {object} photos Takes photo answers, and pictures of signatures.
 * @property {object} mediaFiles Keeps those pictures until they are uploaded.
 * @property {object} files The file picker and the share sheet.
 * @property {(document: { html: string, paper: object }) => Promise<void>} printDocument
 * @property {object} signInBrowser For Google and single sign-on.
 * @property {(text: string) => Promise<boolean>} copyText
 * @property {(place: { lat: number, lng: number }) => Promise<void>} showOnMap
 * @property {(url: string) => Promise<object>} openWebPage
 * @property {() => void} openSystemSettings
 * @property {(report: Function) => () => void} watchErrors Passes on errors that nothing caught.
 */

/**
 * It has `watchTags` where the system reads tags without a press (Android), and else `readTag`.
 *
 * @typedef {object} Nfc
 * @property {() => Promise<boolean>} isSupported
 * @property {(listeners: { onTag, onSwitched }) => () => void} [watchTags] `onTag` gets each
 *   TagResult, and `onSwitched` whether NFC is on.
 * @property {(options: { prompt: string, signal: AbortSignal }) => Promise<TagResult>} [readTag]
 */

/**
 * @typedef {{ text: string } | { problem: 'cancelled' | 'changingId' | 'failed', cause?: Error }} TagResult
 */
