import { findUseCase } from '@scanstead/core/useCases/index.js';
import { WINDOW_SHAPES } from '../modes.js';

/**
 * What Scan is doing. One scan goes from `ready` through `checking` to `result`, and back to `ready`.
 * Modes with a button pass through `searching` first.
 */
export const PHASE = {
  /** Waiting for a read. After auto-next the last card is still there, faded. */
  ready: 'ready',
  /** The big button was pressed, and the camera is looking for codes or text. */
  searching: 'searching',
  /** A read is being saved and given its verdict. */
  checking: 'checking',
  /** The card is up, and the camera takes no read. */
  result: 'result',
  /** Selecting mode shows the codes of one picture, to be ticked. */
  choosing: 'choosing',
  /** A list shows the result of each code in one picture. */
  batch: 'batch',
};

export function initialState({ device, preferences }, service) {
  return {
    phase: PHASE.ready,
    service,
    /** False while another screen, such as Questions, lies over Scan. */
    inFront: true,
    /** The sheet that lies over Scan: `{ kind }` and what that kind needs, or null. */
    sheet: null,

    chosenMode: service.defaultMode,
    chosenCaptureType: 'camera',
    /** The size of Framing's window. */
    window: WINDOW_SHAPES.square,
    /** `unsupported`, `idle`, `waiting` for a tag, or switched `off`. */
    tagReader: 'unsupported',
    /** iOS reads a tag only behind a sheet of its own, which a press opens. */
    tagsNeedPress: !device.nfc.watchTags,

    /** The Outcome on the card, or null. */
    outcome: null,
    /** What went wrong, in words for the operator, or null. */
    problem: null,
    /** The read that was just ignored as a repeat, or null. */
    repeatedRead: null,
    /** The codes of one picture, in the phases `choosing` and `batch`. See batch.js. */
    batch: null,
    /** A keyboard scanner can send the next code before the last has its verdict. */
    savesUnderWay: 0,
    tally: { accepted: 0, refused: 0 },

    /** The open run: null if there is none, and undefined until storage has said. */
    run: findUseCase(service)?.run ? undefined : null,
    /** By name, what the operator set for the next scan, such as a quantity or In or Out. */
    inputs: {},
    /** What the use case's running count adds to those, such as how many people are inside. */
    progressInputs: {},
    /** The phone's `{ lat, lng, accuracyM }`, or null. */
    place: null,

    /** True for a kiosk that was locked before Scan opened, as after a restart. */
    isReopenedKiosk: service.kiosk && preferences.getState().kioskServiceId === service.id,
    /** When a kiosk's visitor last touched, typed or scanned. */
    lastActivityAt: device.now(),
    /** True while the visitor waits for the app, or takes a photo outside it. */
    isVisitorBusy: false,
    isAskingStillThere: false,
  };
}
