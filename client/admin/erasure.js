import { countOf } from '@scanstead/core/common/text.js';
import { erasureSchema } from '@scanstead/core/schemas/erasure.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../ApiContext.js';
import { shortened } from '../shortened.js';
import { valueText } from '../valueText.js';
import { UNCACHED, useChange } from './calls.js';

/** Every scan of the organisation is looked at, so there is no time limit. */
const OPTIONS = { schema: erasureSchema, timeout: 0 };

/** Finds a code's data. `erase` erases the matches that are chosen, which at first is all of them. */
export function useErasure(value, onErased) {
  const api = useApi();
  const [except, setExcept] = useState([]);
  const query = useQuery({
    queryKey: ['/erasures/preview', value],
    queryFn: () => api.post('/erasures/preview', { value }, OPTIONS),
    refetchOnWindowFocus: false,
    ...UNCACHED,
  });
  const erase = useChange(() => api.post('/erasures', { value, except }, OPTIONS), onErased, {
    deletedPath: '/erasures',
  });

  const isChosen = ({ id }) => !except.includes(id);
  function toggle({ id }) {
    setExcept(except.includes(id) ? except.filter((other) => other !== id) : [...except, id]);
  }
  return { query, erase, isChosen, toggle };
}

export function describeMatch({ names, rows, scans, pictures }) {
  const rowNames = rows.map(({ value, response }) =>
    shortened(`${valueText(value)} ${response}`.trim()),
  );
  const counts = [
    rows.length > 0 && `${countOf(rows.length, 'row')} (${rowNames.join(', ')})`,
    countOf(scans, 'scan'),
    pictures > 0 && countOf(pictures, 'picture'),
  ];
  return { label: names.join(', '), description: counts.filter(Boolean).join(' · ') };
}
