export default {
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose…',
  clearSearch: 'Clear search',
  close: 'Close',
  couldNotLoad: 'Could not load this',
  dismiss: 'Dismiss',
  done: 'Done',
  hideTyping: 'Hide what I type',
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  showTyping: 'Show what I type',
  tryAgain: 'Try again',
  cannotOpen: {
    title: 'The app cannot open its storage',
    message:
      'Free some space on this phone and try again. Do not delete the app: it may hold unsent scans.',
  },
  discardChanges: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  privacyPolicy: {
    label: 'Privacy policy',
    noBrowser: (url) => `No browser opened. The policy is at ${url}`,
  },
  tabs: { services: 'Services', history: 'History', admin: 'Admin', settings: 'Settings' },
};
