import { countOf } from '@scanstead/core/common/text.js';

export default {
  search: 'Search codes and names',
  all: 'All',
  today: 'Today',
  yesterday: 'Yesterday',
  syncStates: { pending: 'Pending', synced: 'Synced', failed: 'Failed' },
  failedOnly: 'Failed uploads',
  conflictsOnly: 'Conflicts',
  refused: (count) => `${countOf(count, 'upload')} failed. Nothing is deleted from this phone.`,
  nothingYet: { title: 'No scans yet', message: 'Scans made on this phone appear here.' },
  startScanning: 'Choose a service',
  noMatches: { title: 'No matching scans', message: 'Try another search or another service.' },
  showAll: 'Show all scans',

  detail: 'Scan details',
  notFound: {
    title: 'Scan not found',
    message: 'It was made on another phone or by someone else.',
  },
  copy: 'Copy value',
  copied: 'Value copied',
  resume: 'Answer questions',
  notSent: (reason) => `Not sent. ${reason}`,
  formerService: 'A former service',
  thisPhone: 'this phone',
  openMap: 'Open in Maps',
  noMapsApp: 'This phone has no maps app.',
  pictureOnServer: (problem) => `This picture is now kept only on the server. ${problem}`,
  pictureMissing: 'The picture is no longer on this phone.',
};
