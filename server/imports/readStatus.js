import { MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { storableText } from '@scanstead/core/common/text.js';
import { meaningOf, mentionsRefusal, reasonFor } from './mapping/statusWords.js';

const YES = /^(yes|true|y|x|1)$/i;

/**
 * Makes the function that gives a line's `{ statusWord, status, reason }`. An export may say
 * "Attending" of the guest and "Refunded" of the order, so a refusal counts in any status column.
 * Next comes a word that may be one, such as "Partially refunded", which the admin must explain.
 */
export function createStatusReader({ table, layout, mapping }) {
  const textIn = (cells, column) => (column ? table.textOf(cells[column.at]) : '');
  const wordIn = (cells, column) => shortened(textIn(cells, column).trim());
  // A file has few words and many rows, so each word is looked up once.
  const byWord = new Map([['', { statusWord: '' }]]);

  function lookUp(word) {
    if (!byWord.has(word)) byWord.set(word, describeWord(word, layout, mapping));
    return byWord.get(word);
  }

  function otherWordIn(cells, column) {
    const word = wordIn(cells, column);
    // A yes under the heading "Refunded" says "Refunded".
    return YES.test(word) ? shortened(column.label) : word;
  }

  return (cells) => {
    const chosen = lookUp(wordIn(cells, layout.status));
    const others = layout.otherStatuses.map((column) => lookUp(otherWordIn(cells, column)));
    const read =
      [chosen, ...others].find(({ status }) => status === 'invalid') ??
      others.find(({ mayRefuse }) => mayRefuse) ??
      chosen;
    if (!layout.reason) return read;
    return { ...read, reason: shortened(textIn(cells, layout.reason)) || (read.reason ?? '') };
  };
}

function describeWord(statusWord, layout, mapping) {
  const status = meaningOf(statusWord, mapping) ?? undefined;
  const reason = status === 'invalid' ? reasonFor(statusWord, layout) : undefined;
  const mayRefuse = !status && mentionsRefusal(statusWord);
  return { statusWord, status, reason: reason && shortened(reason), mayRefuse };
}

function shortened(text) {
  return storableText(text.slice(0, MAX_NAME_LENGTH));
}
