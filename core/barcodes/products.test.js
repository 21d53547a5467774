import { expect, test } from 'vitest';
import { GROUP_SEPARATOR as GS } from './gs1.js';
import { spellingsOfProduct } from './products.js';
import { spellCameraRead } from './reads.js';

test.each([
  ["a carton's label with an AIM prefix", ']C102040123451234563724'],
  ["a carton's label without one", '02040123451234563724'],
  ['a label that starts with its expiry', ']C1172801310104012345123456'],
  ['a label that starts with its lot', `${GS}10AB1${GS}0104012345123456`],
])('%s names its product once it has been read', (_, data) => {
  const { value } = spellCameraRead({ type: 'code128', data });

  expect(spellingsOfProduct(value)[0]).toBe('4012345123456');
});
