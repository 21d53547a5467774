/** What the administrator's screens say on both phone and console. A form's labels stand with its fields. */

import { countOf } from '@scanstead/core/text.js';

export const listWords = {
  more: 'Show more',
  noMatches: { title: 'No matches', message: 'Try fewer characters or another filter.' },
  outOfDate: (error) => `This may be out of date. ${error.message}`,
  moveUp: (name) => `Move up: ${name}`,
  moveDown: (name) => `Move down: ${name}`,
  remove: (name) => `Remove: ${name}`,
};

export const userWords = {
  title: 'Users',
  summary: 'Sign-ins and their services',
  add: 'Add a user',
  edit: 'Edit user',
  saved: 'User saved',
  disabled: 'Disabled',
};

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
  isArchived: 'This service is archived. Phones do not show it, and its scans are kept.',
  report: 'Open the report',
  database: 'Open the database',
  nextStep: 'This also makes an empty database with these columns, which you fill next.',
};

export const databaseWords = {
  title: 'Databases',
  summary: 'Lists to check scans against',
  create: 'Create a database',
  rename: 'Rename database',
  empty: {
    title: 'No databases yet',
    message: 'A database lists your tickets, badges or products.',
  },
  noValues: { title: 'No values yet', message: 'Import a CSV file, or add values one by one.' },
  search: 'Search values',
  addValue: 'Add a value',
  editValue: 'Edit value',
  valueSaved: 'Value saved',
  columns: 'Columns',
  template: 'Get the CSV template',
  count: (count) => countOf(count, 'value'),
  deleteValue: {
    label: 'Delete value',
    title: 'Delete this value?',
    message: 'Scans of it will no longer find it. Earlier scans are kept.',
  },
  deleteDatabase: {
    label: 'Delete database',
    title: 'Delete this database?',
    message: 'All its values are deleted for good. Scans are kept.',
  },
};

export const importWords = {
  title: 'Import CSV',
  intro:
    'The header row names the columns, and only "value" is required. A listed value is updated, and nothing is deleted. Up to 100,000 rows.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  sample: 'First rows',
  skipped: 'Skipped rows',
  line: (line) => `Line ${line}`,
  changes: {
    new: { label: 'New', tone: 'good' },
    changed: { label: 'Changed', tone: 'accent' },
    unchanged: { label: 'Unchanged', tone: 'neutral' },
  },
};

export const exportWords = {
  title: 'Export',
  summary: 'Scans as a CSV file',
  submit: 'Export CSV',
};

export const developerWords = {
  title: 'Developer',
  summary: 'API key, signing secret and postback log',
  reference: 'API reference',
  copied: 'Copied',
  key: {
    title: 'API key',
    create: 'Create a key',
    copy: 'Copy the key',
    once: 'Copy this key now. It is not shown again.',
    renew: {
      label: 'Regenerate key',
      title: 'Regenerate the API key?',
      message: 'Every program that uses the present key stops working at once.',
    },
  },
  secret: {
    title: 'Signing secret',
    about: 'Your server checks postbacks with it, by the Standard Webhooks convention.',
    show: 'Show the secret',
    copy: 'Copy the secret',
    renew: {
      label: 'Regenerate secret',
      title: 'Regenerate the signing secret?',
      message: 'Your server will refuse postbacks until it has the new secret.',
    },
  },
  log: {
    title: 'Postback log',
    empty: {
      title: 'No postbacks yet',
      message: 'Give a service a postback URL, and each scan is sent there.',
    },
    resend: 'Resend',
    test: 'Send a test',
  },
};
