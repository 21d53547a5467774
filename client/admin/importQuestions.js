import { optionsFrom, shownFields } from './fields.js';
import { STATUS_OPTIONS } from './rows.js';
import { importWords } from './words/imports.js';

const words = importWords.questions;

/** What only the admin can say about a file. A field whose `value` is null is still to be answered. */
export function questionFields(form, { missing, setMissing }) {
  const { preview, mapping, change } = form;
  return shownFields(
    preview.missing > 0 && {
      ...words.missing(preview),
      options: optionsFrom(words.missingChoices),
      value: missing,
      onChange: setMissing,
    },
    preview.statusWords.map((statusWord) => statusField(form, statusWord)),
    (preview.needsDateOrder || mapping.dateOrder) && {
      ...words.dateOrder,
      options: optionsFrom(words.dateOrders),
      value: mapping.dateOrder,
      onChange: (dateOrder) => change({ dateOrder }),
    },
  );
}

function statusField({ mapping: { validWords, invalidWords }, change }, { word, count, status }) {
  const answers = new Map([
    ...validWords.map((known) => [known, 'valid']),
    ...invalidWords.map((known) => [known, 'invalid']),
  ]);

  function answer(meaning) {
    const all = [...new Map(answers).set(word, meaning)];
    const wordsFor = (wanted) => all.filter(([, one]) => one === wanted).map(([known]) => known);
    change({ validWords: wordsFor('valid'), invalidWords: wordsFor('invalid') });
  }
  return {
    ...words.status(word, count),
    options: STATUS_OPTIONS,
    value: answers.get(word) ?? status,
    onChange: answer,
  };
}
