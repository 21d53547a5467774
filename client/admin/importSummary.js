import { formatCount } from '@scanstead/core/common/text.js';
import { importWords as words } from './words/imports.js';

/** Reasons that differ only in these are one reason. */
const QUOTED_CELL_OR_NUMBER = /".*"|\d+/gs;

/** A preview's or an import's figures, and its skipped lines as one `{ lines, reason }` for each reason. */
export function summariseImport({ added, updated, missing, skipped }) {
  const figure = (name, count, tone) => ({
    label: words.figures[name],
    value: formatCount(count),
    tone: count > 0 ? tone : 'neutral',
  });
  return {
    figures: [
      figure('added', added, 'good'),
      figure('updated', updated, 'accent'),
      figure('missing', missing, 'warning'),
      figure('skipped', skipped.length, 'warning'),
    ],
    skipped: groupSkips(skipped),
    outcome: words.outcome({ added, updated, skipped }),
  };
}

function groupSkips(skipped) {
  const groups = new Map();
  for (const { line, reason } of skipped) {
    const kind = reason.replace(QUOTED_CELL_OR_NUMBER, '');
    if (!groups.has(kind)) groups.set(kind, { reason, lines: [], varies: false });
    const group = groups.get(kind);
    group.lines.push(line);
    if (reason !== group.reason) group.varies = true;
  }
  return [...groups.values()].map(({ reason, lines, varies }) => ({
    lines: words.lines(lines),
    reason: varies ? words.firstOfSeveral(reason) : reason,
  }));
}

/** The `label` of the button that stores a file, which is `disabled` until all is answered. */
export function confirmButton(preview, missingChoice, isCurrent) {
  const awaited = awaitedAnswer(preview, missingChoice);
  if (awaited) return { label: words.awaited[awaited], disabled: true };

  const stored = preview.added + preview.updated;
  if (stored > 0) return { label: words.confirm.store(stored), disabled: !isCurrent };
  if (preview.missing > 0 && missingChoice !== 'keep') {
    return { label: words.confirm[missingChoice](preview.missing), disabled: !isCurrent };
  }
  return { label: words.confirm.nothing, disabled: true };
}

function awaitedAnswer({ question, missing, statusWords, needsDateOrder }, missingChoice) {
  if (question) return 'agreement';
  if (missing > 0 && !missingChoice) return 'missing';
  if (statusWords.some(({ status }) => !status)) return 'status';
  return needsDateOrder ? 'dateOrder' : null;
}
