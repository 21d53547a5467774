import { serviceWords } from '@scanstead/client/admin/words/services.js';
import { countOf, formatCount } from '@scanstead/core/common/text.js';

export default {
  choose: 'Choose a service to scan',
  add: 'New service',
  scansThisMonth: 'Scans this month',
  usage: (used, limit) => `${formatCount(used)}/${formatCount(limit)}`,
  unlimitedUsage: (used) => `${countOf(used, 'scan')} this month`,
  limitResets: 'The count starts again on the 1st.',
  noneForAdmin: serviceWords.empty,
  createFirst: 'Create your first service',
  noneForOperator: {
    title: 'No services assigned',
    message: 'Ask your administrator to assign you a service.',
  },
  checkAgain: 'Check again',

  readyOffline: 'Ready offline',
  updated: (age) => `Updated ${age}`,
  notDownloaded: 'Database not downloaded yet',
  needsConnection: 'Checks need a connection',
  conflicts: (count) => countOf(count, 'conflict'),
  needsUpdate: {
    title: 'Update the app',
    message: 'This service uses something that this version does not know.',
  },
  downloading: 'Downloading',
  downloadPaused: 'Download paused',
  share: (loaded, total) => `${formatCount(loaded)} of ${formatCount(total)}`,

  offline: 'You are offline. Scans are saved on this phone and sent later.',
  unreachable: 'The server is not answering. Scans are saved on this phone and sent later.',
  unsent: {
    scans: (count) => countOf(count, 'unsent scan'),
    runs: (count) => countOf(count, 'unsent run'),
    media: (count) => countOf(count, 'unsent picture'),
    failed: (count) => `${countOf(count, 'upload')} failed`,
  },
  justNow: 'just now',
  ago: (count, unit) => `${countOf(count, unit)} ago`,
};
