import { countOf } from '@scanstead/core/common/text.js';

export default {
  sync: 'Sync',
  syncNow: 'Sync now',
  lastSync: (age) => `Last synced ${age}`,
  neverSynced: 'Not synced yet',
  synced: 'Sync finished',
  syncFault: 'Sync could not finish on this phone. If its storage is full, free some space.',
  scanning: 'Scanning',
  sound: { label: 'Sound', description: 'A tone for each result' },
  haptics: { label: 'Haptics', description: 'A vibration for each result' },
  station: {
    label: 'Station name',
    whenEmpty: 'Where this phone stands',
    field: 'Gate, store or desk',
    hint: 'Other phones show it when they meet a code that was used here.',
    placeholder: 'North gate',
  },
  separatorCharacter: {
    label: 'GS1 separator',
    whenEmpty: 'For keyboard scanners',
    field: 'Separator character',
    hint: 'Set your scanner to type this between GS1 fields. Leave it empty if the scanner sends the standard separator.',
    placeholder: '~',
    problem: 'Use one symbol that GS1 fields cannot hold, such as ~ or |.',
  },
  account: 'Account',
  deleteAccount: 'Delete account',
  signOut: 'Sign out',
  signOutWithUnsent: 'Sign out with unsent work?',
  signOutOffline: 'Sign out while offline?',
  signOutChoices: { confirmLabel: 'Sign out anyway', cancelLabel: 'Stay signed in' },
  signInNeedsConnection:
    'Signing in needs a connection, so nobody can scan with this phone until it is back online.',
  unsentStays: (work) =>
    `${work}. This work stays on the phone, and is sent only when its author or an administrator signs in here.`,
  waitingScans: (count, username) =>
    `${countOf(count, 'unsent scan')} by ${username}. To send, sign in on this phone as that user or as an administrator.`,
  sessionEnded: 'You were signed out. If you cannot sign in again, ask your administrator.',
  organisationDeleted: (name) =>
    `${name} was deleted. Its databases, scans and pictures have been removed from this phone.`,
  version: (name, version) => `${name} ${version}`,
};
