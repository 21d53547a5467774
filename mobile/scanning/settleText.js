import { matchesWhole } from '@scanstead/core/common/patterns.js';
import { identifyOnPhone } from './decideOnPhone.js';
import { lookAlikesOf } from './lookAlikes.js';

/**
 * The printed text to offer for confirming: the look-alike that the service's mask or database
 * expects, or else the text as it was read. Between two rows only the operator can choose.
 */
export async function settleText(phone, service, text) {
  if (service.validation === 'mask') {
    const fitsMask = (spelling) => matchesWhole(service.maskPattern, spelling);
    return lookAlikesOf(text).find(fitsMask) ?? text;
  }
  const matches = await findLookAlikeRows(phone, service, text);
  return matches.length === 1 ? matches[0].spelling : text;
}

/** Each `row` of the service's database that printed text may stand for, with its nearest `spelling`. */
export async function findLookAlikeRows(phone, service, text) {
  if (!service.databaseId) return [];
  const reads = lookAlikesOf(text).map((value) => ({ value, captureType: 'ocr' }));
  const identities = await identifyOnPhone(phone, service, reads);

  const matches = new Map();
  identities.forEach(({ code, row }, index) => {
    if (row && !matches.has(code)) matches.set(code, { row, spelling: reads[index].value });
  });
  return [...matches.values()];
}
