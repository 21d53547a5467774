import { readCell } from './cells.js';
import { findUse } from './uses/index.js';

const COLUMNS_OF_EVERY_ROW = ['value', 'response', 'status'];
const FIELD_TYPES = { choice: 'choice', dropdown: 'choice', number: 'number' };

/** A use's columns after value, response and status. */
export function furtherColumns(use) {
  return use.columns.filter(({ name }) => !COLUMNS_OF_EVERY_ROW.includes(name));
}

/** The further columns that these services' uses read from their database. */
export function columnsOfServices(services) {
  return [...new Set(services.map(findUse).filter(Boolean).flatMap(furtherColumns))];
}

/** A header and one example row, for the administrator to fill in and import. */
export function templateCsv({ columns }) {
  const header = columns.map(({ name }) => name);
  const examples = columns.map(({ example }) => (example.includes(',') ? `"${example}"` : example));
  return `${header.join(',')}\r\n${examples.join(',')}\r\n`;
}

export function initialSettings(use) {
  return Object.fromEntries(use.settings.map(({ name, initial }) => [name, initial]));
}

/**
 * Reads a use's settings as a form or a script gives them. One that is left out is at its default.
 *
 * @returns {{ settings: object, problems: Array<{ name, problem }> }}
 */
export function readSettings(use, given) {
  const settings = initialSettings(use);
  const problems = [];
  for (const [name, typed] of Object.entries(given)) {
    const { value, problem } = readSetting(
      use.settings.find((known) => known.name === name),
      typed,
    );
    if (problem) problems.push({ name, problem });
    else settings[name] = value;
  }
  if (problems.length === 0) problems.push(...(use.settingsProblems?.(settings) ?? []));
  return { settings, problems };
}

function readSetting(setting, typed) {
  if (!setting) return { problem: 'This use has no such setting.' };
  const { type, min, max } = setting;
  if (type === 'switch') {
    return typeof typed === 'boolean' ? { value: typed } : { problem: 'Must be true or false.' };
  }
  const cell = readCell(type, String(typed ?? ''));
  if (type !== 'wholeNumber') return cell;
  const value = Number(cell.value);
  const fits = cell.value && value >= min && value <= max;
  return fits ? { value } : { problem: `Enter a whole number from ${min} to ${max}.` };
}

/** What an administrator fills in, beside the code and the time, as a missed scan's `input`. */
export function missedScanFields(service) {
  const use = findUse(service);
  if (!use) return [];
  const fields = service.questions
    .filter(({ id }) => use.service.questions?.some((own) => own.id === id))
    .filter(({ askAt }) => askAt === 'runStart')
    .map(({ id, prompt, type, options, required, showIf }) => ({
      name: id,
      label: prompt,
      type: FIELD_TYPES[type] ?? 'text',
      options,
      required: required && !showIf,
    }));
  const input = use.missedInput ?? use.input;
  if (input) {
    const { name, label, type, options } = input;
    fields.push({ name, label, type, options, required: type !== 'number' });
  }
  return fields;
}
