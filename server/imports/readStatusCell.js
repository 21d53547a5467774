import { answerAbout, mayRefuse, meaningOf, plainWord, shortened } from './mapping/statusWords.js';

const YES = /^(yes|true|y|t|x|1|ja|wahr|oui|si)$/;
const NO = /^(no|false|n|f|0|nein|falsch|non)$/;
/** What stands under "Refunded on" or "Refund amount" when there was none, such as $0.00. */
const NOTHING = /^(none|null|n a|not? .*|[-–—]|\D*0[^1-9]*)$/;
/** Said of a badge it is a refusal, and said of a guest it is none. */
const TWO_MEANINGS = /disabled/i;
const AT_OR_ON = /[ _](at|on)$/i;

/**
 * What a filled cell in one of `statusColumns` says, as `{ word, status }`, or null for nothing. The
 * admin is asked about the `word`, and `status` is null until someone has said what it means.
 */
export function readStatusCell(cell, column, mapping) {
  const { isStatus, asksEveryWord, yesMeans } = column;
  const isInDoubt = speaksAgainstRow(cell, yesMeans);
  if (!isStatus && !isInDoubt) return null;

  const read =
    yesMeans === 'invalid' ? readUnderRefusal(cell, column) : readWord(cell, column, mapping);
  if (!asksEveryWord && !isInDoubt && read.status !== 'invalid') return null;

  const word = shortened(read.word);
  return { word, status: answerAbout(word, mapping) ?? (isStatus ? read.status : null) };
}

function speaksAgainstRow(cell, yesMeans) {
  if (yesMeans === 'invalid') return !saysNone(cell);
  return mayRefuse(cell) || (yesMeans === 'valid' && saysNone(cell));
}

function saysNone(cell) {
  return NO.test(plainWord(cell)) || NOTHING.test(plainWord(cell));
}

/** Under "Refund status", even "Completed" is no good news. */
function readUnderRefusal(cell, { label }) {
  const word = `${label}: ${cell}`;
  if (saysNone(cell)) return { word, status: 'valid' };
  if (YES.test(plainWord(cell))) {
    return { word, status: TWO_MEANINGS.test(label) ? null : 'invalid' };
  }

  // Each date or amount differs, so there the heading speaks: "Cancelled at" says "Cancelled".
  const hasDigits = /\d/.test(cell);
  const said = hasDigits ? label.replace(AT_OR_ON, '') : cell;
  const status = meaningOf(said) === 'invalid' ? 'invalid' : null;
  return { word: hasDigits ? said : word, status };
}

function readWord(cell, { label, isChosen, yesMeans }, mapping) {
  const plain = plainWord(cell);
  const isYesOrNo = YES.test(plain) || NO.test(plain);
  const word = isChosen && !isYesOrNo ? cell : `${label}: ${cell}`;
  if (yesMeans && isYesOrNo) return { word, status: YES.test(plain) ? 'valid' : 'invalid' };
  return { word, status: meaningOf(cell, mapping) };
}
