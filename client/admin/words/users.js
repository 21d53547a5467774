import { JOIN_CODE_MINUTES } from '@scanstead/core/schemas/joinCode.js';

export const userWords = {
  title: 'Users',
  summary: 'Sign-ins, join codes and phones',
  add: 'Add a user',
  edit: 'Edit user',
  saved: 'User saved',
  disabled: 'Disabled',
  deleted: 'User deleted',
  delete: ({ username }) => ({
    label: 'Delete user',
    title: `Delete ${username}?`,
    message:
      'They are signed out and their name is removed. Their scans stay, as those of a deleted user. Any that are still on a phone go up when an administrator signs in there. This cannot be undone.',
  }),
  disableSelf: {
    title: 'Disable your own account?',
    message: 'You are signed out at once, and only another administrator can let you back in.',
    confirmLabel: 'Disable my account',
  },
  demoteSelf: {
    title: 'Stop being an administrator?',
    message: 'You can no longer manage anything, and only another administrator can change that.',
    confirmLabel: 'Make me an operator',
  },
};

export const joinCodeWords = {
  title: 'Join codes',
  summary: "Sign a crew's phones in with nothing typed",
  none: 'No join code in use',
  explanation: `For ${JOIN_CODE_MINUTES} minutes, any phone that scans a join code is signed in as the operator that you choose.`,
  make: 'Make a join code',
  operatorHint: 'The phones scan under this name, with its services.',
  noOperator: 'There is no operator yet. Add a user for the whole crew first.',
  stationHint: 'Such as North gate. It is saved with each scan, and picks the gate of that name.',
  show: 'Show the code',
  picture: 'QR code',
  howTo: 'On each phone, open the app and tap “Scan a join code”. Show it only to your crew.',
  notShownAgain:
    'This code still works, but cannot be shown again. For more phones, make a new one.',
  withdraw: {
    label: 'Withdraw',
    title: 'Withdraw this code?',
    message: 'No more phones can join with it. Those that have joined stay signed in.',
  },
};

export const phoneWords = {
  title: 'Signed-in phones',
  summary: 'Sign out one that is lost or has left',
  none: 'No phone is signed in.',
  thisPhone: 'This phone',
  confirmSignOut: 'Yes, sign out',
  signOut: ({ title, facts }) => ({
    label: 'Sign out',
    title: 'Sign this phone out?',
    message: `${title}. ${facts}. It is signed out as soon as it is online. Unsent scans stay on it until that user or an administrator signs in there.`,
  }),
};
