import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { plainLetters } from '@scanstead/core/common/search.js';
import { storableText } from '@scanstead/core/common/text.js';

/** Words such as "active" or "checked in" mean one thing here and another there, so they are asked. */
const VALID =
  /^(valid|attending|going|registered|confirmed|approved|paid|completed?|gultig|bezahlt)$/;
const REFUSAL =
  'invalid|not valid|refund(ed)?|cancell?ed|revoked|void(ed)?|not (attending|going)|declined|rejected|denied|withdrawn|deleted|expired|blocked|banned|suspended|disabled|deactivated|terminated|lost|stolen|lost stolen|charge(d )?back|ungultig|storniert|erstattet|gesperrt|annulee?|remboursee?|cancelad[oa]|reembolsad[oa]';
const INVALID = new RegExp(`^((ticket|order|fully) )?(${REFUSAL})$`);
const DOUBT = 'inactive|unpaid|not paid|disputed|transferred|resold|refund [a-z]+';
const PERHAPS_INVALID = new RegExp(`^((?!not? )[a-z]+ )?(${REFUSAL}|${DOUBT})$`);

/** "Not_Attending" and "not attending" are one word. */
export function plainWord(cell) {
  return (
    plainLetters(cell.normalize('NFKC'))
      .replace(/[\s_/.-]+/g, ' ')
      .trim() || cell
  );
}

/** `valid` or `invalid`, by the admin's word or else by ours. Null when nobody has said. */
export function meaningOf(cell, mapping = {}) {
  const answer = answerAbout(cell, mapping);
  if (answer) return answer;
  const word = plainWord(cell);
  if (INVALID.test(word)) return 'invalid';
  return VALID.test(word) ? 'valid' : null;
}

/** What the admin has said that a word means, or null. */
export function answerAbout(word, { validWords = [], invalidWords = [] }) {
  const isIt = (known) => plainWord(known) === plainWord(word);
  if (invalidWords.some(isIt)) return 'invalid';
  return validWords.some(isIt) ? 'valid' : null;
}

/** Cut to the length of a status word or a reason. */
export function shortened(text) {
  return storableText(text.slice(0, MAX_NAME_LENGTH));
}

/** Whether a cell is a refusal, or close to one, such as "Partially refunded". */
export function mayRefuse(cell) {
  return PERHAPS_INVALID.test(plainWord(cell));
}
