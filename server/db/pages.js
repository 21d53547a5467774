import { writeCursor } from './cursors.js';

/** `rows` were asked for with `limit + 1`. `positionOf(row)` is what the next page starts after. */
export function pageOf(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  const more = rows.length > limit;
  return { items, cursor: more ? writeCursor(positionOf(items.at(-1))) : null, more };
}
