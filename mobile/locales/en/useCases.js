import { countOf, formatCount } from '@scanstead/core/common/text.js';

export default {
  progress: ({ found, expected, label }) =>
    `${formatCount(found)} of ${formatCount(expected)} ${label}`,
  outOf: ({ expected, label }) => `of ${formatCount(expected)} ${label}`,
  inside: ({ inside, capacity }) =>
    `${formatCount(inside)} inside${capacity > 0 ? `, room for ${formatCount(capacity - inside)}` : ''}`,
  full: (inside) => `Full: ${formatCount(inside)} inside`,
  notSaved: 'This could not be saved. Try again.',
  editContact: 'Edit contact',
  addDetails: 'Add details',
  editReport: 'Edit the report',

  left: {
    title: 'What is left',
    tab: (count) => `Left ${formatCount(count)}`,
    none: 'Nothing is left to scan.',
    nothingExpected: 'The database expects nothing here.',
    more: (count) => `And ${formatCount(count)} more.`,
  },

  run: {
    start: (noun) => `Start ${noun}`,
    fresh: (noun) => `New ${noun}`,
    startScanning: 'Start scanning',
    close: (noun) => `Close ${noun}`,
    closeAnyway: 'Close anyway',
    closed: (noun) => `The ${noun} is closed`,
    cancel: (noun) => `Cancel ${noun}`,
    cancelled: (noun) => `The ${noun} is cancelled`,
    confirmCancel: (noun) => ({
      title: `Cancel this ${noun}?`,
      message: 'It will count for nothing. Its scans stay in the log, marked as voided.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
    }),
    unnamed: (noun) => `This ${noun}`,
    lineCount: (count) => countOf(count, 'line'),
    linesTab: (count) => `Scanned ${formatCount(count)}`,
    noLines: 'Nothing is scanned yet.',
    notScanned: (count) =>
      `${formatCount(count)} in the database ${count === 1 ? 'was' : 'were'} not scanned.`,
    total: 'Total',
    earlierLines: 'Show earlier lines',
    lineAmount: ({ units, price, unit, amount }) =>
      `${units} × ${price}${unit && `/${unit}`} = ${amount}`,
    changeQuantity: 'Change quantity',
    changeQuantityOf: (name, units) => `Change the quantity of ${name}: ${units}`,
    lineQuantity: 'Total quantity',
    corrected: (name, units) => `${name}: now ${units}`,
    remove: (name) => `Remove ${name}`,
    confirmRemove: (name) => ({
      title: `Remove ${name}?`,
      message: 'Its scans stay in the log, marked as voided.',
      confirmLabel: 'Remove',
    }),
  },

  earlierCount: {
    known: ({ bin, username, when }) =>
      `${bin || 'This stock'} was counted ${username ? `by ${username}` : 'on this phone'} at ${when}.`,
    unknown: 'Without a connection, this phone cannot tell if a colleague has counted here.',
    none: 'Nothing is counted yet.',
    ask: 'Add to what was counted, or recount?',
  },

  pad: {
    nextScan: 'The next scan',
    nextQuantity: (quantity) => `Quantity of the next scan: ${quantity}`,
    quantity: (quantity) => `Qty ${quantity}`,
    point: 'Decimal point',
    erase: 'Erase',
  },

  find: {
    title: 'Find by name',
    field: 'Name or code',
    hint: 'For a code that will not read. The row that you pick is checked like a scan.',
    noMatches: 'Nothing in the database matches.',
    keepTyping: 'Keep typing to narrow these down.',
  },
};
