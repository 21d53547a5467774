import { withDays } from '@scanstead/core/schemas/page.js';
import { z } from 'zod';

const daysSchema = withDays(z.object({}));

/** What is wrong with a filter's days: `{ from, to }`, each a message for that field, if any. */
export function problemsWithDays({ from, to }) {
  const { error } = daysSchema.safeParse({ from, to });
  const messages = error ? z.flattenError(error).fieldErrors : {};
  return { from: messages.from?.[0], to: messages.to?.[0] };
}

export function hasUsableDays({ from, to }) {
  return daysSchema.safeParse({ from, to }).success;
}
