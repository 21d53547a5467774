import { expect, test } from 'vitest';
import { valueSummary } from './valueText.js';

test.each([
  ['a name and a company', 'MECARD:N:Müller,Eva;ORG:Acme;;', 'Eva Müller, Acme'],
  ['no name', 'MECARD:EMAIL:eva@acme.example;;', 'eva@acme.example'],
  ['nothing that says whose it is', 'MECARD:NOTE:Hall 3;;', 'MECARD:NOTE:Hall 3;;'],
])('the summary of a contact card with %s', (_, card, summary) => {
  expect(valueSummary(card)).toBe(summary);
});
