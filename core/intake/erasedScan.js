export const ERASED = 'Erased';

/** What stands in an erased scan for everything that could say whom it was about. */
const ERASED_FIELDS = {
  erased: true,
  value: ERASED,
  code: '',
  gs1: null,
  lat: null,
  lng: null,
  accuracyM: null,
  input: {},
  note: '',
  reason: '',
  response: '',
  warning: '',
  details: {},
  lastUse: null,
  answers: [],
  unanswered: false,
  conflict: false,
  conflictReason: '',
  conflictWith: null,
  unchecked: false,
  uncheckedReason: '',
};

/** The scan emptied and voided. Who scanned, when and with what result stay. */
export function erasedScan(scan, { at, by }) {
  return { ...scan, ...ERASED_FIELDS, voided: { at, by, reason: ERASED } };
}
