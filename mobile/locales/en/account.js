import { accountWords } from '@scanstead/client/account/words.js';

export default {
  ...accountWords,
  sessionEnded: 'You were signed out. Any unsent scans are safe, and go up when you sign in again.',
  unsentBlocksDeletion:
    'This phone holds work that has not reached the server. Send it first, so that none is lost.',
  confirmDeletion: {
    title: 'Delete for good?',
    message: 'Nobody can bring it back.',
    confirmLabel: 'Delete',
  },
  fault: {
    title: 'Something went wrong',
    message: 'Every scan that you made is still saved.',
    back: 'Back to the app',
  },
  deadLink: {
    title: 'This link leads nowhere',
    message: 'It may be old or mistyped.',
  },
};
