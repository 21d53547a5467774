import { formatCount } from '@scanstead/core/common/text.js';
import { findSheet, INCH, LABEL_SHEETS, labelsOn } from '@scanstead/core/labels/sheets.js';
import { foundRowsSchema } from '@scanstead/core/schemas/database.js';
import { labelQuerySchema, labelsReplySchema, MAX_LABELS } from '@scanstead/core/schemas/label.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useApi } from '../ApiContext.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { useDebouncedText, useRead } from './calls.js';
import { SLOW_CALL } from './databases.js';
import { optionsFrom, shownFields } from './fields.js';
import { labelWords } from './words/labels.js';

const SYMBOLOGY_OPTIONS = optionsFrom({ qr: 'QR', code128: 'Code 128' });
const SHEET_OPTIONS = LABEL_SHEETS.map((sheet) => ({
  value: sheet.id,
  label: `${sheet.paper.name}, ${labelsOn(sheet)} labels, ${describeSize(sheet)}`,
  description: `Like Avery ${sheet.id}`,
}));

function describeSize({ paper, width, height }) {
  if (paper.name === 'A4') return `${width.toFixed(1)} × ${height.toFixed(1)} mm`;
  const inInches = (length) => Number((length / INCH).toFixed(3));
  return `${inInches(width)} × ${inInches(height)} in`;
}

/** Whether a `useValueSearch` has found values, and is not still showing an earlier search's. */
export function hasValuesToPrint({ query }) {
  return query.data?.total > 0 && !query.isPlaceholderData;
}

/**
 * A form that hands `print({ html, paper })` the labels of what a `useValueSearch` has found. It
 * saves nothing, so closing it never asks.
 */
export function usePrintForm(databaseId, { query, search, status }, print) {
  const api = useApi();
  const q = search.trim();

  const form = useSubmitForm({
    schema: labelQuerySchema,
    defaultValues: {
      sheet: LABEL_SHEETS[0].id,
      symbology: 'qr',
      startAt: '1',
      from: '',
      skip: '0',
    },
    async onSubmit(choices) {
      const params = { ...choices, q, status };
      const options = { ...SLOW_CALL, params, schema: labelsReplySchema };
      const { html } = await api.get(`/databases/${databaseId}/labels`, options);
      await print({ html, paper: findSheet(choices.sheet).paper });
    },
  });
  const { control, setValue } = form;
  const [from, skip] = useWatch({ control, name: ['from', 'skip'] });
  const counting = useRead(`/databases/${databaseId}/search`, {
    params: { q, status, from: useDebouncedText(from), limit: 1 },
    schema: foundRowsSchema,
    placeholderData: keepPreviousData,
  });
  const { total } = counting.data ?? query.data;
  useEffect(() => setValue('skip', '0'), [from, setValue]);

  const fields = shownFields(
    { type: 'select', name: 'sheet', label: 'Label sheet', options: SHEET_OPTIONS },
    { type: 'select', name: 'symbology', label: 'Barcode type', options: SYMBOLOGY_OPTIONS },
    {
      type: 'code',
      name: 'from',
      label: 'From value (optional)',
      hint: 'Leaves out the values before it, such as an earlier batch.',
    },
    total > MAX_LABELS && {
      type: 'select',
      name: 'skip',
      label: 'Values',
      options: rangeOptions(total),
      hint: `Up to ${formatCount(MAX_LABELS)} labels are printed at a time.`,
    },
    {
      type: 'digits',
      name: 'startAt',
      label: 'Start at label',
      hint: 'On a part-used sheet, count along the rows to the first free label.',
    },
  );
  return {
    ...form,
    fields,
    isDirty: false,
    submitLabel: labelWords.printCount(Math.min(MAX_LABELS, total - Number(skip))),
    advice: `${labelWords.scope(Boolean(q || status))} ${labelWords.printerAdvice}`,
  };
}

function rangeOptions(total) {
  return Array.from({ length: Math.ceil(total / MAX_LABELS) }, (_, index) => {
    const skip = index * MAX_LABELS;
    const last = Math.min(total, skip + MAX_LABELS);
    return { value: String(skip), label: `${formatCount(skip + 1)} to ${formatCount(last)}` };
  });
}
