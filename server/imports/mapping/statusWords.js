import { plainLetters } from '@scanstead/core/common/search.js';
import { REASONS } from '@scanstead/core/verdict/results.js';
import { isSameHeading } from './headings.js';

/** Words such as "active" or "checked in" mean one thing here and another there, so they are asked. */
const VALID =
  /^(valid|attending|going|registered|confirmed|approved|paid|completed?|gultig|bezahlt)$/;
const REFUSAL =
  'invalid|not valid|refund(ed)?|cancell?ed|revoked|void(ed)?|not (attending|going)|declined|rejected|denied|withdrawn|deleted|expired|blocked|banned|suspended|disabled|deactivated|terminated|lost|stolen|lost stolen|charge(d )?back|ungultig|storniert|erstattet|gesperrt|annulee?|remboursee?|cancelad[oa]|reembolsad[oa]';
const INVALID = new RegExp(`^((ticket|order|fully) )?(${REFUSAL})$`);
const MENTIONS_REFUSAL = new RegExp(`\\b(${REFUSAL})\\b`);
const SAYS_LITTLE = /^(yes|no|true|false|\w)$/;

/** "Not_Attending" and "not attending" are one word. */
export function plainWord(cell) {
  return (
    plainLetters(cell.normalize('NFKC'))
      .replace(/[\s_/.-]+/g, ' ')
      .trim() || cell
  );
}

/** `valid` or `invalid`, by the admin's word or else by ours. Null when nobody has said. */
export function meaningOf(cell, { validWords = [], invalidWords = [] } = {}) {
  const word = plainWord(cell);
  if (invalidWords.map(plainWord).includes(word)) return 'invalid';
  if (validWords.map(plainWord).includes(word)) return 'valid';
  if (INVALID.test(word)) return 'invalid';
  return VALID.test(word) ? 'valid' : null;
}

export function mentionsRefusal(cell) {
  return MENTIONS_REFUSAL.test(plainWord(cell));
}

/** What the card says of a row with this invalid status. In our own layout the response may say it. */
export function reasonFor(cell, { status, response }) {
  const word = plainWord(cell);
  if (word !== 'invalid') return SAYS_LITTLE.test(word) ? `${status.label}: ${cell}` : cell;
  const isNamed = response.some(({ heading }) => !isSameHeading(heading, 'response'));
  return isNamed ? REASONS.markedInvalid : undefined;
}
