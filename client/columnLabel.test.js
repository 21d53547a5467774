import { expect, test } from 'vitest';
import { columnLabel } from './columnLabel.js';

test("a use case's column shows in words, and a user's as they wrote it", () => {
  expect(['validFrom', 'SKU no.'].map(columnLabel)).toEqual(['Valid from', 'SKU no.']);
});
