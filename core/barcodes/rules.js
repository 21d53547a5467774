import { matchesAnywhere, patternProblem } from '../common/patterns.js';
import { allowsSymbology, SYMBOLOGY_IDS, symbologyIdOf } from './symbologies.js';

const RANGE = /^\s*(\d+)\s*(?:-|–|,|\.\.|to|and)\s*(\d+)\s*$/;
const WHOLE_NUMBER = /^\s*[1-9]\d*\s*$/;

const hasPrefix = { allows: (prefix, { value }) => value.startsWith(prefix), example: 'TKT' };

/**
 * By field and operator: `allows(ruleValue, read)`, `problem(ruleValue)` where a value can be
 * wrong, and an `example` of a value.
 */
const TESTS = {
  symbology: {
    equals: {
      allows: (names, { symbology }) => allowsSymbology(idsIn(names), symbology),
      problem: (names) => names.split(',').map(symbologyProblem).find(Boolean),
      example: 'QR Code, Code 128',
    },
  },
  prefix: {
    startsWith: hasPrefix,
    equals: hasPrefix,
    matches: {
      allows: (pattern, { value }) => matchesAnywhere(atStart(pattern), value),
      problem: (pattern) => patternProblem(pattern) ?? patternProblem(atStart(pattern)),
      example: 'TKT|VIP',
    },
    between: { allows: prefixIsBetween, problem: prefixRangeProblem, example: '400-440' },
  },
  regex: {
    matches: {
      allows: (pattern, { value }) => matchesAnywhere(pattern, value),
      problem: patternProblem,
      example: '^TKT\\d{6}$',
    },
  },
  length: {
    between: {
      allows: (range, { value }) => isBetween(range, [...value].length),
      problem: rangeProblem,
      example: '8-12',
    },
    equals: {
      allows: (length, { value }) => [...value].length === Number(length),
      problem: (length) => !WHOLE_NUMBER.test(length) && 'Enter a whole number, such as 12.',
      example: '12',
    },
  },
};

export const RULE_FIELDS = Object.keys(TESTS);

/** The operators that a field takes, the usual one first. */
export function operatorsOf(field) {
  return Object.keys(TESTS[field]);
}

export function ruleExample({ field, op }) {
  return TESTS[field][op]?.example ?? '';
}

/** Why a rule's value cannot be used with its field and operator, or null when it can. */
export function ruleValueProblem({ field, op, value }) {
  return TESTS[field][op].problem?.(value) || null;
}

export function ruleAllows({ field, op, value }, read) {
  return TESTS[field][op].allows(value, { ...read, value: read.value.trim() });
}

/** Whether a read is whole, is of one of the service's types and passes every one of its rules. */
export function passesRules({ symbologies, rules }, read) {
  if (read.partial || !allowsSymbology(symbologies, read.symbology)) return false;
  return rules.every((rule) => ruleAllows(rule, read));
}

/** The types that a service names, in its list or else in its rules. Empty when it names none. */
export function namedSymbologies({ symbologies, rules }) {
  if (symbologies.length > 0) return symbologies;
  return rules.filter(({ field }) => field === 'symbology').flatMap(({ value }) => idsIn(value));
}

export function symbologyProblem(name) {
  if (symbologyIdOf(name)) return null;
  return `"${name.trim()}" is not a barcode type. Use one of: ${SYMBOLOGY_IDS.join(', ')}.`;
}

function idsIn(names) {
  return names.split(',').map(symbologyIdOf);
}

function atStart(pattern) {
  return `^(?:${pattern})`;
}

function endsOf(range) {
  return RANGE.exec(range)?.slice(1) ?? [];
}

function isBetween(range, number) {
  const [low, high] = endsOf(range);
  return Number(low) <= number && number <= Number(high);
}

function prefixIsBetween(range, { value }) {
  const [low, high] = endsOf(range);
  const [digits] = /^\d*/.exec(value.slice(0, low.length));
  return digits.length === low.length && low <= digits && digits <= high;
}

function rangeProblem(range) {
  const [low, high] = endsOf(range);
  if (!low) return 'Enter two numbers with a dash between them, such as 10-12.';
  return Number(low) > Number(high) ? 'Put the smaller number first.' : null;
}

function prefixRangeProblem(range) {
  const [low, high] = endsOf(range);
  if (low?.length === high?.length) return rangeProblem(range);
  return 'Give both prefixes the same number of digits, such as 040-139.';
}
