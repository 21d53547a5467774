import { countOf } from '@scanstead/core/common/text.js';

export default {
  title: 'Kiosk',
  enterPin: 'Enter the admin PIN',
  lockedTo: (name) => `This device is locked to ${name}.`,
  serviceGone: 'This kiosk is out of service. Please ask the staff.',
  entered: (count) => `${countOf(count, 'digit')} entered`,
  wrongPin: (triesLeft) => `Wrong PIN. ${countOf(triesLeft, 'try', 'tries')} left.`,
  paused: (minutes) => `Too many tries. Wait ${countOf(minutes, 'minute')}.`,
  erase: 'Delete',
  unlock: 'Unlock',
  welcome: {
    title: 'Scan your code',
    camera: 'Hold it up to the camera.',
    scanner: 'Hold it under the scanner.',
    tag: 'Or tap your card or tag.',
    beforeRun: { title: 'Welcome', message: 'Tap the button below to begin.' },
  },
  stillThere: {
    title: 'Still there?',
    clearsIn: (seconds) => `This screen clears in ${countOf(seconds, 'second')}.`,
    notSaved: 'That code was not saved. If you have just arrived, wait for the screen to clear.',
    confirm: "I'm still here",
  },
  setUp: {
    title: 'Set up this kiosk',
    frontCamera: 'For a tablet on a wall or a stand',
    zoom: 'Zoom',
    zoomSteps: ['None', 'Close', 'Closest'],
  },
};
