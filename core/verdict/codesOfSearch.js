import { possibleCodesOfEach } from './matching.js';
import { inOtherCases } from './spellings.js';

const ANY_SERVICE = [{ matchOn: 'product' }, { matchOn: 'parcel' }];

/** Every code that a searched text may be a spelling of, in a database that these services check. */
export async function codesOfSearch(text, services, findCodes = possibleCodesOfEach) {
  const values = [text, ...inOtherCases({ value: text, captureType: 'manual' })];
  const lookUps = [...services, ...ANY_SERVICE].flatMap((service) =>
    values.map((value) => ({ value, captureType: 'nfc', service })),
  );
  return [...new Set((await findCodes(lookUps)).flat())];
}
