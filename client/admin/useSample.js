import { spellTypedRead } from '@scanstead/core/barcodes/reads.js';
import { namedSymbologies } from '@scanstead/core/barcodes/rules.js';
import { reads } from '@scanstead/core/checks/conditions.js';
import { foundRowsSchema } from '@scanstead/core/schemas/database.js';
import { serviceFields } from '@scanstead/core/schemas/service.js';
import { identifyScans } from '@scanstead/core/verdict/matching.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useOrganisation } from '../account/organisation.js';
import { useApi } from '../ApiContext.js';
import { UNCACHED, useDebouncedText } from './calls.js';
import { shownFields } from './fields.js';
import { trySample } from './trySample.js';

/**
 * Tries a code on what is typed in a service's editor. Gives its text `inputs`, each
 * `{ label, value, onChange }`, and the `banner` with the outcome.
 */
export function useSample({ typed: service, database }) {
  const [code, setCode] = useState('');
  const [station, setStation] = useState('');
  const settled = useDebouncedText(code);
  const read = settled.trim() ? spellTypedRead(settled, '', namedSymbologies(service)) : null;
  const organisation = useOrganisation();
  const lookUp = useRowOf(read, service, database);

  const readsStation = service.checks.some(({ when }) => reads(when, 'station'));
  const inputs = shownFields(
    { label: 'Code to try', value: code, onChange: setCode },
    readsStation && { label: 'At the station', value: station, onChange: setStation },
  );

  const error = lookUp.error ?? organisation.error;
  if (!read || !lookUp.isSuccess || !organisation.isSuccess) {
    return { inputs, banner: { message: read && error?.message } };
  }
  const scan = { ...read, station, scannedAt: new Date(lookUp.dataUpdatedAt).toISOString() };
  const { timeZone } = organisation.data;
  return { inputs, banner: trySample({ service, scan, row: lookUp.data, timeZone }) };
}

function useRowOf(read, service, database) {
  const api = useApi();
  const matching = matchingOf(service);

  async function loadRows(codes) {
    const search = (q) =>
      api.get(`/databases/${database.id}/search`, { params: { q }, schema: foundRowsSchema });
    const pages = await Promise.all(database ? codes.map(search) : []);
    return pages.flatMap(({ values }) => values);
  }

  return useQuery({
    queryKey: ['sample', database?.id, matching, read?.value],
    queryFn: async () => (await identifyScans([read], matching, loadRows))[0].row,
    enabled: Boolean(read),
    ...UNCACHED,
  });
}

/** While its pattern is half typed, a service matches on the whole value. */
function matchingOf({ matchOn, matchPattern: typed }) {
  const matchPattern = serviceFields.shape.matchPattern.safeParse(typed).data;
  return matchOn === 'pattern' && !matchPattern ? { matchOn: 'value' } : { matchOn, matchPattern };
}
