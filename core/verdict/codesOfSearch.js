import { possibleCodes } from './matching.js';
import { inOtherCases } from './spellings.js';

const ANY_SERVICE = [{ matchOn: 'product' }, { matchOn: 'parcel' }];

/** Every code that a searched text may be a spelling of, in a database that these services check. */
export function codesOfSearch(text, services) {
  const values = [text, ...inOtherCases({ value: text, captureType: 'manual' })];
  const codes = [...services, ...ANY_SERVICE].flatMap((service) =>
    values.flatMap((value) => possibleCodes({ value, captureType: 'nfc' }, service)),
  );
  return [...new Set(codes)];
}
