import { useState } from 'react';
import { useController } from 'react-hook-form';

/**
 * Edits a service's checks, questions or rules within its form. `kind` is one such as CHECK_LIST.
 * `editing` is null, or `{ item, before, keep, close }`, with no `item` for a new one.
 */
export function useOrderedList(form, kind) {
  const { field, fieldState } = useController({ control: form.control, name: kind.name });
  const { value: items, onChange } = field;
  const [openIndex, setOpenIndex] = useState(null);
  const close = () => setOpenIndex(null);

  function replace(start, count, ...others) {
    onChange([...items.slice(0, start), ...others, ...items.slice(start + count)]);
  }

  function keep(...kept) {
    replace(openIndex, 1, ...kept);
    close();
  }

  /** Why the server refused an item. The schema's own errors, which have a `type`, come from `describe`. */
  function refusalOf(index) {
    const error = fieldState.error?.[index];
    return error?.type ? undefined : error?.message;
  }

  const rows = kind.describe(items, form).map((words, index) => ({
    ...words,
    problem: words.problem ?? refusalOf(index),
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
