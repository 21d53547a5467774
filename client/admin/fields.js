/**
 * An administrator's form lists its fields once, and phone and console each draw them with their
 * own `Fields` component. A field is `{ type, name, label, hint, placeholder }`, where `type` is:
 *
 * - `text`, `lines`, `code`, `email`, `url`, `digits`, `number`, `password`, `pin`, `day` or `time`;
 * - `switch`;
 * - `select` or `several`, with `options`. A select calls its `onChosen` with each choice.
 */

import { columnLabel } from '../columnLabel.js';

/** Leaves out the fields whose condition was false. */
export function shownFields(...fields) {
  return fields.flat().filter(Boolean);
}

export function optionsFrom(labels, descriptions = {}) {
  return Object.entries(labels).map(([value, label]) => ({
    value,
    label,
    description: descriptions[value],
  }));
}

export function optionsOf(texts) {
  return texts.map((text) => ({ value: text, label: text }));
}

export function columnOptions(names) {
  return names.map((name) => ({ value: name, label: columnLabel(name) }));
}

export function optionsNaming(records = []) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** Why a form was not saved, to show beside its button: the field at fault may be out of view. */
export function failureOf({ failure, formState }) {
  const hasErrors = Object.keys(formState.errors).length > 0;
  return failure ?? (hasErrors ? 'Not saved. Correct the marked fields.' : null);
}
