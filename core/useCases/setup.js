import { readCell } from '../cells/readCell.js';
import { findUseCase } from './index.js';
import { inputsOf } from './inputs.js';

const COLUMNS_OF_EVERY_ROW = ['value', 'response', 'status'];
const FIELD_TYPES = { choice: 'choice', dropdown: 'choice', number: 'number' };

/** A use case's columns after value, response and status. */
export function furtherColumns(useCase) {
  return useCase.columns.filter(({ name }) => !COLUMNS_OF_EVERY_ROW.includes(name));
}

/** The further columns that these services' use cases read from their database. */
export function columnsOfServices(services) {
  return [...new Set(services.map(findUseCase).filter(Boolean).flatMap(furtherColumns))];
}

/**
 * The columns of one row for two lines of a file that have the same value, where a use case of these
 * services gives such lines a meaning. Null when the later line is only a repeat.
 */
export function mergeLines(services, columns, laterColumns) {
  const useCase = services.map(findUseCase).find((found) => found?.mergeLines);
  return useCase ? useCase.mergeLines(columns, laterColumns) : null;
}

/** A header and one example row, for the administrator to fill in and import. */
export function templateCsv({ columns }) {
  const header = columns.map(({ name }) => name);
  const examples = columns.map(({ example }) => (example.includes(',') ? `"${example}"` : example));
  return `${header.join(',')}\r\n${examples.join(',')}\r\n`;
}

export function initialSettings(useCase) {
  return Object.fromEntries(useCase.settings.map(({ name, initial }) => [name, initial]));
}

/**
 * Reads a use case's settings as a form or a script gives them. One that is left out is at its default.
 *
 * @returns {{ settings: object, problems: Array<{ name, problem }> }}
 */
export function readSettings(useCase, given) {
  const settings = initialSettings(useCase);
  const problems = [];
  for (const [name, typed] of Object.entries(given)) {
    const { value, problem } = readSetting(
      useCase.settings.find((known) => known.name === name),
      typed,
    );
    if (problem) problems.push({ name, problem });
    else settings[name] = value;
  }
  if (problems.length === 0) problems.push(...(useCase.settingsProblems?.(settings) ?? []));
  return { settings, problems };
}

function readSetting(setting, typed) {
  if (!setting) return { problem: 'This use has no such setting.' };
  const { type, options, min, max } = setting;
  if (type === 'switch') {
    return typeof typed === 'boolean' ? { value: typed } : { problem: 'Must be true or false.' };
  }
  if (type === 'choice') {
    const values = options.map(({ value }) => value);
    const problem = `Choose one of ${values.join(', ')}.`;
    return values.includes(typed) ? { value: typed } : { problem };
  }
  const cell = readCell(type === 'lines' ? 'text' : type, String(typed ?? ''));
  if (type !== 'wholeNumber') return cell;
  const value = Number(cell.value);
  const fits = cell.value && value >= min && value <= max;
  return fits ? { value } : { problem: `Enter a whole number from ${min} to ${max}.` };
}

/** What an administrator fills in, beside the code and the time, as a missed scan's `input`. */
export function missedScanFields(service) {
  const useCase = findUseCase(service);
  if (!useCase) return [];
  const fields = service.questions
    .filter(({ id }) => useCase.service.questions?.some((own) => own.id === id))
    .filter(({ askAt }) => askAt === 'runStart')
    .map(({ id, prompt, type, options, required, showIf, when }) => ({
      name: id,
      label: prompt,
      type: FIELD_TYPES[type] ?? 'text',
      options,
      required: required && !showIf && when.length === 0,
    }));
  for (const { name, label, type, options } of useCase.missedInputs ?? inputsOf(service)) {
    fields.push({ name, label, type, options, required: type !== 'number' });
  }
  return fields;
}
