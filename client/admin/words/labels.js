import { countOf, formatCount } from '@scanstead/core/common/text.js';

export const labelWords = {
  addNumbered: 'Add numbered codes',
  addCodes: 'Add codes',
  added({ added, alreadyStored }) {
    if (added === 0) return 'These codes are all in the database already.';
    const rest =
      alreadyStored > 0 ? ` The database had the other ${formatCount(alreadyStored)}.` : '';
    return `Added ${countOf(added, 'code')}.${rest}`;
  },
  print: 'Print labels',
  printCount: (count) => `Print ${countOf(count, 'label')}`,
  scope: (isSearch) =>
    isSearch
      ? 'Each value that your search found gets a label.'
      : 'Each value gets a label. To print only some, search for them first.',
  printerAdvice: 'Print one-sided, on the sheet’s paper size, at 100% and with no margins.',
};
