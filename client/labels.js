/** People's words for the API's identifiers, shared by phone and console. */

export const RESULT_LABELS = {
  valid: 'Valid',
  invalid: 'Invalid',
  duplicate: 'Duplicate',
  recorded: 'Recorded',
};

export const CAPTURE_LABELS = {
  camera: 'Camera',
  nfc: 'NFC tag',
  ocr: 'Printed text',
  keyboard: 'Keyboard scanner',
  manual: 'Entered by hand',
};

export const MODE_LABELS = {
  single: 'Single',
  batch: 'Batch',
  framing: 'Framing',
  targeting: 'Targeting',
  selecting: 'Selecting',
  triggering: 'Triggering',
};

export const MODE_DESCRIPTIONS = {
  single: 'Reads a code as soon as it is in view',
  batch: 'Reads up to 100 codes in one picture',
  framing: 'Reads only inside a window',
  targeting: 'Reads only the code under the crosshair',
  selecting: 'Shows the codes in view to choose from',
  triggering: 'Reads only when you press the trigger',
};

export const VALIDATION_LABELS = {
  record: 'Record only',
  database: 'Check a database',
  hybrid: 'Database, then online',
  mask: 'Match a pattern',
  url: 'Ask your own server',
};

export const ROLE_LABELS = { admin: 'Administrator', operator: 'Operator' };

export const PLAN_LABELS = { free: 'Free plan', paid: 'Paid plan' };

const RESULT_TONES = { valid: 'good', invalid: 'bad', duplicate: 'warning', recorded: 'neutral' };

/** Which status colours a scan shows in. An unchecked one, or an accepted one with a warning, is amber. */
export function toneOfScan({ result, warning, unchecked }) {
  if (unchecked) return 'warning';
  return warning && result !== 'invalid' ? 'warning' : RESULT_TONES[result];
}
