import { needsDatabase } from '@scanstead/core/schemas/service.js';

export const serviceWords = {
  title: 'Services',
  summary: 'What to scan, check and ask',
  create: 'Create a service',
  gallery: 'Start from what you scan for. Everything can be changed later.',
  empty: {
    title: 'No services yet',
    message: 'A service says what your team scans and how each code is checked.',
  },
  submitNew: 'Create service',
  saved: 'Service saved',
  archived: 'Archived',
  archive: 'Archive service',
  restore: 'Restore service',
  archivedNote: ({ validation, databaseId }) =>
    needsDatabase(validation) && !databaseId
      ? 'This service is archived, and its database was deleted. Choose another to restore it.'
      : 'This service is archived. Phones do not show it, and its scans are kept.',
  editsMerged: 'Their changes now show beside yours. Look them over, then save again.',
  sample: {
    title: 'Try a code',
    summary: 'See what the rules and checks make of it. Nothing is stored',
  },
  report: 'Open the report',
  database: 'Open the database',
  nextStep: 'This also makes an empty database with these columns, which you fill next.',
};
