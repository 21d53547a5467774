export default {
  title: 'Reports',
  service: 'Service',
  refresh: 'Refresh',
  share: 'Share as CSV',
  shareView: (title) => `Share as CSV: ${title}`,
  shareNote: 'The web console shows these tables, with charts.',
  none: { title: 'No reports yet', message: 'Each service has its own report.' },
  createService: 'Create a service',
};
