export const exportWords = {
  title: 'Export',
  summary: 'Scans as a CSV file',
  submit: 'Export CSV',
};
