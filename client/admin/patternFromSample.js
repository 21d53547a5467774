import { firstGroupIn, patternProblem } from '@scanstead/core/common/patterns.js';

const LETTER_OR_DIGIT = /[A-Za-z\d]/;
const LINK = /^[a-z]+:\/\//i;
const LINK_SEPARATORS = ['/', '?', '&', '#'];
/** The name of a field and what joins it to its value, as in `id=` or `"ticket": "`. */
const NAME_AT_END = /[A-Za-z_][\w-]*["']? ?[=:] ?["']?$/;

const escape = (text) => text.replace(/[\\^$.*+?()[\]{}|-]/g, '\\$&');

/**
 * A pattern whose first group finds `code` in `sample`, and other codes in values of the same form.
 * Null when the sample does not hold the code.
 */
export function patternFromSample(sample, code) {
  const places = [...sample.matchAll(new RegExp(escape(code), 'g'))].map(({ index }) => ({
    before: sample.slice(0, index),
    after: sample.slice(index + code.length),
  }));
  const patterns = [...places.filter(standsAlone), ...places].flatMap((place) => {
    const group = groupFor(code, place, LINK.test(sample));
    return startsFor(place.before).map((start) => start + group);
  });
  return (
    patterns.find(
      (pattern) => !patternProblem(pattern) && firstGroupIn(pattern, sample) === code,
    ) ?? null
  );
}

function standsAlone({ before, after }) {
  return !LETTER_OR_DIGIT.test(before.slice(-1) + after.slice(0, 1));
}

/** Ways to find where the code starts, the surest first: by its name, by separators, by position. */
function startsFor(before) {
  const starts = [];
  const [name] = NAME_AT_END.exec(before) ?? [];
  if (name) starts.push(`[?&]${escape(name)}`, `\\b${escape(name)}`);
  const last = before.slice(-1);
  if (last && !LETTER_OR_DIGIT.test(last)) {
    starts.push(`^(?:[^${escape(last)}]*${escape(last)}){${before.split(last).length - 1}}`);
  }
  return [...starts, before ? `^.{${before.length}}` : '^'];
}

/** The code runs up to the next separator. Where none follows it, it has a fixed length. */
function groupFor(code, { after }, isLink) {
  const next = after.slice(0, 1);
  if (next && (LETTER_OR_DIGIT.test(next) || code.includes(next))) return `(.{${code.length}})`;
  const ends = [...new Set([...(isLink ? LINK_SEPARATORS : []), next])].filter(
    (end) => !code.includes(end),
  );
  return ends.length > 0 ? `([^${escape(ends.join(''))}]+)` : '(.+)';
}
