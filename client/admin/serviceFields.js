import { SYMBOLOGIES } from '@scanstead/core/barcodes/symbologies.js';
import { NEW_DATABASE } from '@scanstead/core/schemas/service.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { MODE_DESCRIPTIONS, MODE_LABELS, VALIDATION_LABELS } from '../labels.js';
import { columnOptions, optionsFrom, optionsNaming, shownFields } from './fields.js';
import { asksOnline } from './typedService.js';

const HOURS_IN_DAY = 24;

const VALIDATIONS = optionsFrom(VALIDATION_LABELS, {
  record: 'Every code is stored without a check',
  database: 'Valid when it is in your database. Works offline',
  hybrid: 'A code that the phone does not find is asked about online',
  mask: 'Valid when it has the right form. Works offline',
  url: 'The phone sends each code to your address',
});
const DUPLICATES = optionsFrom(
  { reject: 'Reject', warn: 'Warn', allow: 'Allow' },
  {
    reject: 'Shown as Duplicate and not counted',
    warn: 'The operator may record it anyway',
    allow: 'A code can be scanned any number of times',
  },
);
export const MATCH_LABELS = {
  value: 'The whole value',
  product: 'The product',
  parcel: 'The parcel',
  contact: 'The contact',
  pattern: 'A part of the value',
};
const MATCH_PARTS = optionsFrom(MATCH_LABELS, {
  product: 'UPC, EAN and GS1 codes of one product are the same',
  parcel: 'The shipping number in a GS1 code',
  contact: 'The e-mail address in a vCard or MeCard',
  pattern: 'Such as the ticket number inside a link',
});
const PERIODS = optionsFrom({ ever: 'In total', day: 'Each day', run: 'Each run' });
const HOURS = Array.from({ length: HOURS_IN_DAY }, (_, hour) => ({
  value: hour,
  label: `${String(hour).padStart(2, '0')}:00`,
}));
const MODES = optionsFrom(MODE_LABELS, MODE_DESCRIPTIONS);
const BARCODE_TYPES = SYMBOLOGIES.map(({ id, label }) => ({ value: id, label }));
const SETTING_TYPES = { switch: 'switch', wholeNumber: 'digits', choice: 'select', lines: 'lines' };

const NAME = { type: 'text', name: 'name', label: 'Service name' };
const MASK = {
  type: 'code',
  name: 'maskPattern',
  label: 'Scan mask',
  hint: 'A regular expression that the whole value must match, such as ^TKT\\d{6}$',
};
const ONLINE_URL = {
  type: 'url',
  name: 'onlineUrl',
  label: 'Direct URL',
  hint: 'It is called with ?value= and answers {"valid": true, "response": "…"}.',
};
export const POSTBACK_URL = {
  type: 'url',
  name: 'postbackUrl',
  label: 'Postback URL (optional)',
  hint: 'Each scan is sent there as signed JSON.',
};

/** The few fields that setting up a use case asks for. */
export function setupFields(useCase, typed) {
  return shownFields(
    NAME,
    useCase.showsLimit && limitFields(typed.limit, useCase),
    settingFields(useCase),
  );
}

/** All that a plain service needs: a name, and how its codes are checked. */
export function mainFields(typed, onValidationChosen) {
  const useCase = findUseCase(typed);
  return shownFields(
    NAME,
    {
      type: 'select',
      name: 'validation',
      label: 'Validation',
      options: VALIDATIONS,
      onChosen: onValidationChosen,
    },
    typed.validation === 'mask' && MASK,
    asksOnline(typed) && onlineUrlField(typed),
    useCase && settingFields(useCase),
  );
}

export function matchingFields(typed, { patternFields }) {
  return shownFields(
    { type: 'select', name: 'matchOn', label: 'Match on', options: MATCH_PARTS },
    typed.matchOn === 'pattern' && patternFields,
    { type: 'select', name: 'duplicates', label: 'Duplicates', options: DUPLICATES },
    typed.duplicates !== 'allow' && limitFields(typed.limit, findUseCase(typed)),
  );
}

export function databaseFields(typed, { databases, columns }) {
  const names = [...new Set([...(columns ?? []), ...typed.cardColumns])];
  return shownFields(
    databaseField(typed, databases),
    names.length > 0 && {
      type: 'several',
      name: 'cardColumns',
      label: 'Columns on the result card',
      placeholder: 'No further columns',
      options: columnOptions(names),
    },
  );
}

function settingFields(useCase) {
  return useCase.settings.map(({ name, type, label, help, options }) => ({
    type: SETTING_TYPES[type] ?? 'text',
    name: `settings.${name}`,
    label,
    hint: help,
    ...(options && { options }),
  }));
}

function limitFields({ per }, useCase) {
  const hasRuns = useCase?.run || per === 'run';
  return shownFields(
    { type: 'digits', name: 'limit.times', label: 'Times a code may be used' },
    {
      type: 'select',
      name: 'limit.per',
      label: 'Counted',
      options: PERIODS.filter(({ value }) => hasRuns || value !== 'run'),
    },
    per === 'day' && {
      type: 'select',
      name: 'limit.dayStartsAt',
      label: 'The day starts at',
      options: HOURS,
    },
  );
}

function databaseField({ validation }, databases) {
  const options = [
    { value: NEW_DATABASE, label: 'Make a new database' },
    ...optionsNaming(databases),
  ];
  const field = { type: 'select', name: 'databaseId', label: 'Database', options };
  if (validation !== 'url') return field;
  return {
    ...field,
    hint: 'Checked while the phone is offline.',
    options: [{ value: null, label: 'None' }, ...options],
  };
}

function onlineUrlField({ validation }) {
  return validation === 'url' ? ONLINE_URL : { ...ONLINE_URL, label: 'Direct URL (optional)' };
}

export function scanningFields({ kiosk }, { hasPin }) {
  return shownFields(
    { type: 'select', name: 'defaultMode', label: 'Default mode', options: MODES },
    {
      type: 'several',
      name: 'symbologies',
      label: 'Barcode types',
      placeholder: 'All common types',
      options: BARCODE_TYPES,
    },
    {
      type: 'switch',
      name: 'autoNext',
      label: 'Auto-next scan',
      hint: 'Ready for the next code without a tap.',
    },
    {
      type: 'switch',
      name: 'kiosk',
      label: 'Kiosk mode',
      hint: 'For an unattended phone. Leaving needs a PIN.',
    },
    kiosk && {
      type: 'pin',
      name: 'kioskPin',
      label: 'Kiosk PIN',
      hint: hasPin ? 'Leave it empty to keep the PIN.' : '4 to 8 digits.',
    },
  );
}
