import { countOf } from '@scanstead/core/common/text.js';

export default {
  title: 'Questions',
  step: (number, total) => `Question ${number} of ${total}`,
  required: 'Required',
  optional: 'Optional',
  previous: 'Previous',
  next: 'Next',
  submit: 'Submit',
  clear: 'Clear answer',
  batch: (count) => `These answers go to all ${countOf(count, 'scan')}`,
  left: 'Scan saved. You can finish its questions from History.',
  nothingToAsk: {
    title: 'Nothing to answer',
    message: 'This scan has no questions waiting on this phone.',
  },
  noneApplies: 'No question applies here.',
  stillOpen: (count, problem) => `Not saved for ${countOf(count, 'scan')}: ${problem}`,
  yourAnswer: 'Your answer',
  range(min, max) {
    if (min === null) return max === null ? 'A number' : `A number up to ${max}`;
    return max === null ? `A number from ${min}` : `A number from ${min} to ${max}`;
  },
  scanAgain: 'Scan again',
  photo: {
    none: 'No photo yet',
    take: 'Take photo',
    retake: 'Take another',
    denied: 'Allow the camera in the system settings to take a photo.',
    failed: 'The photo could not be saved. Try again.',
  },
  signature: {
    pad: 'Signature pad',
    hint: 'Sign here with your finger',
    again: 'Sign again',
    failed: 'The signature could not be saved. Try again.',
  },
  place: {
    finding: 'Finding your location…',
    unavailable: 'Location is off or not allowed. Turn it on, then try again.',
    update: 'Update location',
  },
  openSettings: 'Open settings',
};
