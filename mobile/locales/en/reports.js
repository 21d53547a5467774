export default {
  title: 'Reports',
  service: 'Service',
  refresh: 'Refresh',
  formats: [
    { value: 'xlsx', label: 'XLSX' },
    { value: 'csv', label: 'CSV' },
  ],
  share: (format) => `Share as ${format.toUpperCase()}`,
  shareNote: 'The web console shows these tables, with charts.',
  none: { title: 'No reports yet', message: 'Each service has its own report.' },
  createService: 'Create a service',
};
