const SEPARATOR = ' · ';

/** A scan has one `warning`, which holds each of these once. */
export function joinWarnings(warnings) {
  return [...new Set(warnings.flatMap(partsOf))].join(SEPARATOR);
}

/** A scan's warning once `answers` have taken the place of `oldAnswers`, whose warnings go with them. */
export function warningWithAnswers(warning, oldAnswers, answers) {
  const outdated = oldAnswers.flatMap((answer) => partsOf(answer.warning));
  const kept = partsOf(warning).filter((part) => !outdated.includes(part));
  return joinWarnings([...kept, ...answers.map((answer) => answer.warning)]);
}

function partsOf(warning) {
  return warning ? warning.split(SEPARATOR) : [];
}
