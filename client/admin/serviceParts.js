import { countOf } from '@scanstead/core/common/text.js';
import { NEW_DATABASE } from '@scanstead/core/schemas/service.js';
import { useState } from 'react';
import { get } from 'react-hook-form';
import { MODE_LABELS } from '../labels.js';
import { CHECK_LIST } from './checkList.js';
import { shownFields } from './fields.js';
import { QUESTION_LIST } from './questionList.js';
import { RULE_LIST } from './ruleList.js';
import {
  databaseFields,
  MATCH_LABELS,
  matchingFields,
  POSTBACK_URL,
  scanningFields,
} from './serviceFields.js';
import { takesDatabase } from './typedService.js';

const NONE = 'None';
const DUPLICATE_SUMMARIES = {
  reject: 'Rejects duplicates',
  warn: 'Warns of duplicates',
  allow: 'Allows duplicates',
};

const summary = (...facts) => facts.filter(Boolean).join(' · ') || NONE;
const counted = (items, noun) => items.length > 0 && countOf(items.length, noun);

/**
 * What a plain service can leave alone. Each part is `{ title, summary, fields, hasError }`, and may have
 * a `list` of checks, questions or rules.
 */
export function foldedParts(typed, editor) {
  const parts = shownFields(
    takesDatabase(typed) && {
      title: 'Database',
      summary: summary(
        typed.databaseId === NEW_DATABASE ? 'A new one' : editor.database?.name,
        typed.cardColumns.length > 0 && `The card shows ${typed.cardColumns.join(', ')}`,
      ),
      fields: databaseFields(typed, editor),
    },
    { title: 'Checks', summary: summary(counted(typed.checks, 'check')), list: CHECK_LIST },
    {
      title: 'Questions',
      summary: summary(counted(typed.questions, 'question')),
      list: QUESTION_LIST,
    },
    {
      title: 'Matching and duplicates',
      summary: summary(MATCH_LABELS[typed.matchOn], DUPLICATE_SUMMARIES[typed.duplicates]),
      fields: matchingFields(typed, editor),
    },
    {
      title: 'Scanning',
      summary: summary(
        MODE_LABELS[typed.defaultMode],
        typed.autoNext && 'Auto-next',
        typed.kiosk && 'Kiosk',
        counted(typed.rules, 'rule'),
      ),
      fields: scanningFields(typed, editor),
      list: RULE_LIST,
    },
    { title: 'Postback', summary: summary(typed.postbackUrl), fields: [POSTBACK_URL] },
  );
  return parts.map(({ fields = [], ...part }) => ({
    ...part,
    fields,
    hasError: shownFields(fields, part.list).some(({ name }) => get(editor.errors, name)),
  }));
}

/** Whether a part is unfolded. One with an error unfolds, and stays so once that is mended. */
export function useFold(hasError) {
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);
  return { isOpen, toggle: () => setIsOpen(!isOpen) };
}
