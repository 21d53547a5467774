/** The words that the console shares are in client/admin/words.js. */
export default {
  setUp: 'Set up',
  results: 'Results',
  account: 'Account',
  reports: { title: 'Reports', summary: "Each service's main figures" },
  organisation: { title: 'Organisation', summary: 'Name, time zone and brand' },
  newService: 'New service',
  editService: 'Edit service',
  database: 'Database',
  startScanning: 'Start scanning',
  dayFormat: 'YYYY-MM-DD',
  exportNote: 'The file holds the scans that have reached the server, with their answers.',
  downloadFailed: 'The file could not be downloaded. Check your connection and try again.',
};
