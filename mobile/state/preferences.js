/** What this phone remembers whoever is signed in, at its defaults. */
export const PREFERENCES = {
  deviceId: null,
  /** What to add to this phone's clock to get the server's. */
  clockOffsetMs: 0,
  /** The server's time, in milliseconds, when it last confirmed that offset. */
  clockCheckedAt: 0,
  /** Stands in for the offset while the phone's clock reads earlier than that. */
  guessedClockOffsetMs: 0,
  /** The gate, store or desk that this phone stands at. */
  station: '',
  sound: true,
  haptics: true,
  /** The character that a keyboard scanner types in place of GS1's separator. */
  separatorCharacter: '',
  /** For a keyboard scanner that sends no Enter or Tab after a code. */
  scannerEndsOnPause: false,
  frontCamera: false,
  zoomStep: 0,
  /** By service id and input name, choices such as this phone's gate, or In or Out. */
  rememberedInputs: {},
  /** The service that this phone is locked to, and the hash of its PIN. */
  kioskServiceId: null,
  kioskPin: null,
  /** Wrong kiosk PINs in a row, and when the last was tried. */
  wrongPins: { count: 0, lastAt: 0 },
  answerDrafts: [],
};
