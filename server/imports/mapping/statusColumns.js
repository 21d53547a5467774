import { columnsHeaded, isOurHeading, isSameHeading, likelyColumns } from './headings.js';
import { SAYS_IF_REFUSED, SAYS_IF_VALID, STATUS } from './headingWords.js';

/**
 * The columns that have a say in a row's status, the chosen one first. An export may say "Attending"
 * of the guest and "Refunded" of the order, and a list kept by hand says it among the notes.
 *
 * Each column gains:
 * - `isChosen`;
 * - `isStatus`: a refusal in it counts unasked. In another column it is only asked about;
 * - `asksEveryWord`, and not only those that look like a refusal;
 * - `yesMeans`, where its heading is a question such as "Refunded" or "Active".
 */
export function statusColumns(table, layout, { ignoresStatuses }) {
  const { status: chosen, value } = layout;
  if (ignoresStatuses) return [];

  const named = likelyColumns(table.columns, STATUS);
  const isOurLayout = isOurHeading(value.heading);
  const hasOurStatus = isOurLayout && chosen && isSameHeading(chosen.heading, 'status');
  const taken = [chosen, value, layout.secondValue, layout.reason, ...layout.response];
  // A download's other columns are old copies, which the admin may have overruled since.
  const others = (isOurLayout ? named : table.columns).filter(
    (column) => !table.isDownload && !taken.includes(column),
  );

  return [chosen, ...others].filter(Boolean).map((column) => {
    const isChosen = column === chosen;
    const isStatus = isChosen || (Boolean(chosen) && named.includes(column));
    const asksEveryWord = isChosen || (isStatus && !hasOurStatus);
    return { ...column, isChosen, isStatus, asksEveryWord, yesMeans: meaningOfYes(column) };
  });
}

function meaningOfYes(column) {
  if (columnsHeaded([column], SAYS_IF_REFUSED).length > 0) return 'invalid';
  return columnsHeaded([column], SAYS_IF_VALID).length > 0 ? 'valid' : null;
}
