import { expect, test } from 'vitest';
import { cornerOf, findSheet, labelsOn } from './sheets.js';

const near = ([left, top]) => ({ left: expect.closeTo(left, 1), top: expect.closeTo(top, 1) });

test.each([
  ['L7160', [7.2, 15.15], [139.3, 243.75]],
  ['L7163', [4.65, 15.15], [106.25, 243.75]],
  ['L7165', [4.65, 13.05], [106.25, 216.25]],
  ['L7651', [4.65, 10.9], [167.25, 264.95]],
  ['5160', [4.76, 12.7], [144.46, 241.3]],
  ['5161', [3.97, 12.7], [110.33, 241.3]],
  ['5163', [3.97, 12.7], [110.33, 215.9]],
])('%s has its first label at %o mm and its last at %o', (id, first, last) => {
  const sheet = findSheet(id);

  expect(cornerOf(sheet, 0)).toEqual(near(first));
  expect(cornerOf(sheet, labelsOn(sheet) - 1)).toEqual(near(last));
});
