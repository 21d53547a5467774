import { clockTime, SECOND_MS } from '@scanstead/core/common/days.js';
import { countOf } from '@scanstead/core/common/text.js';
import {
  joinCodeRequestSchema,
  joinCodeSchema,
  joinCodesSchema,
  mayHaveJoinCode,
  newJoinCodeSchema,
} from '@scanstead/core/schemas/joinCode.js';
import { useState } from 'react';
import { z } from 'zod';
import { useSubmitForm } from '../useSubmitForm.js';
import { UNCACHED, useChange, useRead } from './calls.js';
import { useActiveServices } from './services.js';
import { servicesText } from './users.js';
import { joinCodeWords as words } from './words/users.js';

/** While there is a code, its count of phones keeps up, and it leaves the screen when it expires. */
const REFRESH_MS = 5 * SECOND_MS;

const formSchema = joinCodeRequestSchema.extend({ userId: z.string('Choose an operator.') });

/**
 * The `query` for the codes that still work, and the one that is `opened`. The server gives a code's
 * secret only once, so `opened.code` is known only for those that were passed to `openNew`.
 */
export function useJoinCodes() {
  const [secrets, setSecrets] = useState({});
  const [openedId, setOpenedId] = useState(null);
  const query = useRead('/join-codes', {
    schema: joinCodesSchema,
    select: ({ joinCodes }) => joinCodes,
    refetchInterval: ({ state }) => state.data?.joinCodes.length > 0 && REFRESH_MS,
    ...UNCACHED,
  });
  const opened = query.data?.find(({ id }) => id === openedId);

  return {
    query,
    opened: opened && { ...opened, code: secrets[opened.id] },
    open: ({ id }) => setOpenedId(id),
    close: () => setOpenedId(null),
    openNew({ id, code }) {
      setSecrets({ ...secrets, [id]: code });
      setOpenedId(id);
    },
  };
}

export function useJoinCodeForm(users, onMade) {
  const services = useActiveServices().data;
  const operators = users.filter(mayHaveJoinCode);
  const make = useChange(
    (api, values) => api.post('/join-codes', values, { schema: newJoinCodeSchema }),
    onMade,
  );
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: { userId: operators.length === 1 ? operators[0].id : null, station: '' },
    onSubmit: make.mutateAsync,
  });

  const options = operators.map((user) => ({
    value: user.id,
    label: user.username,
    description: servicesText(user, services),
  }));
  const hint = operators.length === 0 ? words.noOperator : words.operatorHint;
  const fields = [
    { type: 'select', name: 'userId', label: 'Operator', hint, options },
    { type: 'text', name: 'station', label: 'Station (optional)', hint: words.stationHint },
  ];
  return { ...form, fields };
}

export function useWithdrawal({ id }) {
  return useChange((api) => api.delete(`/join-codes/${id}`, { schema: joinCodeSchema }));
}

export function describeJoinCode({ username, station, phones, expiresAt }, timeZone) {
  return {
    title: [username, station].filter(Boolean).join(' · '),
    facts: `Works until ${clockTime(expiresAt, timeZone)} · ${countOf(phones, 'phone')} joined`,
  };
}
