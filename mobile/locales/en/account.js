import { accountWords } from '@scanstead/client/account/words.js';

export default {
  ...accountWords,
  join: {
    title: 'Scan a join code',
    lead: 'Hold the camera over the QR code that your administrator shows you.',
    joining: 'Signing in…',
    otherCode: 'That is not a join code. An administrator makes one under Users.',
  },
  sharedAccount: 'A shared account',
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
