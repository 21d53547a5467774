import { countOf } from '@scanstead/core/text.js';

export default {
  title: 'Kiosk',
  enterPin: 'Enter the admin PIN',
  lockedTo: (name) => `This phone is locked to ${name}.`,
  entered: (count) => `${countOf(count, 'digit')} entered`,
  wrongPin: (triesLeft) => `Wrong PIN. ${countOf(triesLeft, 'try', 'tries')} left.`,
  paused: (minutes) => `Too many tries. Wait ${countOf(minutes, 'minute')}.`,
  erase: 'Delete',
  unlock: 'Unlock',
};
