const textOf = ({ order, ...item }) => JSON.stringify(item);
/** A question is known by its id, and a check or rule by all that it says. */
const keyOf = (item) => item.id ?? textOf(item);
const sameIn = (items, item) => items.filter((other) => keyOf(other) === keyOf(item));

/** One of a service's lists with two admins' edits of it. Where both changed an item, mine stays. */
export function mergeEdits({ opened, mine, theirs }) {
  const isUntouched = (item) => opened.some((old) => textOf(old) === textOf(item));
  const kept = mine.flatMap((item) => (isUntouched(item) ? sameIn(theirs, item) : item));
  const added = theirs.filter((item) => sameIn([...opened, ...mine], item).length === 0);
  return [...kept, ...added];
}
