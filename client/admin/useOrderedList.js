import { useState } from 'react';
import { useController } from 'react-hook-form';

/**
 * Edits a service's questions or rules within its form. `kind` is QUESTION_LIST or RULE_LIST.
 * `editing` is null, or `{ item, before, keep, close }`, with no `item` for a new one.
 */
export function useOrderedList(control, kind) {
  const { value: items, onChange } = useController({ control, name: kind.name }).field;
  const [openIndex, setOpenIndex] = useState(null);
  const close = () => setOpenIndex(null);

  function replace(start, count, ...others) {
    onChange([...items.slice(0, start), ...others, ...items.slice(start + count)]);
  }

  function keep(item) {
    replace(openIndex, 1, item);
    close();
  }

  const rows = kind.describe(items).map((words, index) => ({
    ...words,
    open: () => setOpenIndex(index),
    remove: () => replace(index, 1),
    moveUp: index > 0 ? () => replace(index - 1, 2, items[index], items[index - 1]) : null,
    moveDown:
      index < items.length - 1 ? () => replace(index, 2, items[index + 1], items[index]) : null,
  }));

  return {
    rows,
    add: items.length < kind.most ? () => setOpenIndex(items.length) : null,
    editing:
      openIndex === null
        ? null
        : { item: items[openIndex], before: items.slice(0, openIndex), keep, close },
  };
}
