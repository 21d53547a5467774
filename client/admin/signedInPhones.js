import { describeMoment } from '@scanstead/core/common/days.js';
import { countOf } from '@scanstead/core/common/text.js';
import { signedInPhonesSchema } from '@scanstead/core/schemas/signedInPhone.js';
import { UNCACHED, useChange, useRead } from './calls.js';

export function useSignedInPhones() {
  return useRead('/phones', {
    schema: signedInPhonesSchema,
    select: ({ phones }) => phones,
    ...UNCACHED,
  });
}

export function usePhoneSignOut({ id }) {
  return useChange((api) => api.delete(`/phones/${id}`));
}

export function describePhone(phone, timeZone) {
  const { username, station, joinedWithCode, signedInAt, syncedAt, unsent } = phone;
  const at = (instant) => describeMoment(instant, new Date().toISOString(), timeZone);
  const facts = [
    `${joinedWithCode ? 'Joined with a code' : 'Signed in'} at ${at(signedInAt)}`,
    syncedAt ? `Synced at ${at(syncedAt)}` : 'Has not synced',
    unsent > 0 && countOf(unsent, 'unsent scan'),
  ];
  return {
    title: [username, station].filter(Boolean).join(' · '),
    facts: facts.filter(Boolean).join(' · '),
  };
}
