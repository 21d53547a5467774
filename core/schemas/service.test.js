import { describe, expect, test } from 'vitest';
import { MAX_CHECKS } from './check.js';
import { serviceInputSchema, serviceSchema } from './service.js';

const DAMAGED = {
  id: 'damaged',
  type: 'choice',
  prompt: 'Damaged?',
  options: ['Yes, damaged', 'No'],
};
const checkOf = (condition) => ({ when: [condition], outcome: 'refuse', message: 'No' });

function problemOf(fields) {
  const { error } = serviceInputSchema.safeParse({ name: 'Dock', validation: 'record', ...fields });
  return error?.issues[0].message;
}

describe('checks', () => {
  test.each([
    [{ subject: 'gs1', name: 'expiry', op: 'empty' }, 'Give a GS1 identifier'],
    [{ subject: 'gs1', name: '17', op: 'below' }, 'Enter what to compare with'],
    [{ subject: 'gs1', name: '17', op: 'below', value: 'soon' }, 'is not a date'],
    [{ subject: 'value', op: 'below', value: '03/04/2027' }, 'the day or the month first'],
    [{ subject: 'value', op: 'is', value: ['A', 'B'] }, 'Give one value'],
    [{ subject: 'value', op: 'oneOf', value: [] }, 'Enter what to compare with'],
    [{ subject: 'value', op: 'matches', value: '(' }, 'cannot be read'],
    [{ subject: 'value', op: 'matches', other: { subject: 'station' } }, 'another subject'],
    [{ subject: 'timeOfDay', op: 'above', value: '25:00' }, 'is not a time of day'],
    [{ subject: 'weekday', op: 'is', value: 'Someday' }, 'is not a list of days'],
    [{ subject: 'weekday', op: 'above', value: 'Mon' }, 'Weekdays have no order'],
    [{ subject: 'column', name: 'Age', op: 'empty' }, 'needs a database'],
    [{ subject: 'answer', name: 'gone', op: 'empty' }, 'does not exist'],
    [{ subject: 'answer', name: 'damaged', op: 'is', value: 'Yes' }, 'is not an option'],
  ])('%j is refused: %s', (condition, message) => {
    expect(problemOf({ questions: [DAMAGED], checks: [checkOf(condition)] })).toMatch(message);
  });

  test('one more than the limit is refused', () => {
    const checks = Array(MAX_CHECKS + 1).fill(checkOf({ subject: 'station', op: 'empty' }));

    expect(problemOf({ checks })).toBe('Use at most 20 checks.');
  });
});

describe('questions', () => {
  test('an option cannot be renamed from under a follow-up', () => {
    const how = { type: 'text', prompt: 'How?', showIf: { questionId: 'damaged', equals: 'Yes' } };

    expect(problemOf({ questions: [DAMAGED, how] })).toMatch(
      '"Yes" is not an option of "Damaged?"',
    );
  });

  test("a run's question cannot depend on a code", () => {
    const when = [{ subject: 'value', op: 'is', value: 'A1' }];

    expect(problemOf({ questions: [{ ...DAMAGED, askAt: 'runStart', when }] })).toMatch(
      'asked for a run',
    );
  });
});

describe('a direct URL', () => {
  test.each([
    'http://gate.example/check',
    'http://localhost.gate.example',
    'http://127.0.0.1@gate.example',
  ])('%s is refused, as phones cannot call it', (onlineUrl) => {
    expect(problemOf({ validation: 'url', onlineUrl })).toMatch('must start with https://');
  });

  test.each(['https://gate.example', 'http://localhost:8080/check', 'http://127.0.0.1'])(
    '%s is taken',
    (onlineUrl) => {
      expect(problemOf({ validation: 'url', onlineUrl })).toBeUndefined();
    },
  );

  test('one that only the server calls may be http', () => {
    expect(
      problemOf({ validation: 'hybrid', databaseId: 'new', onlineUrl: 'http://gate.example' }),
    ).toBeUndefined();
  });
});

test.each([
  [undefined, 'Enter the pattern'],
  ['id=\\w+', 'Put brackets around'],
  ['id=(', 'cannot be read'],
])('the match pattern %s is refused: %s', (matchPattern, message) => {
  expect(problemOf({ matchOn: 'pattern', matchPattern })).toMatch(message);
});

describe('a pattern that is now too large to save', () => {
  const LARGE = '.{1,500}';
  const question = { id: 'note', type: 'text', prompt: 'Note', order: 0, validateRegex: LARGE };
  const stored = {
    id: 'dock',
    orgId: 'harbour',
    name: 'Dock',
    validation: 'record',
    databaseId: null,
    duplicates: 'allow',
    rules: [],
    questions: [],
    questionIds: [],
    archived: false,
    updatedAt: '2026-06-01T08:00:00.000Z',
  };

  describe.each([
    ['a mask', { maskPattern: LARGE }],
    ['a rule', { rules: [{ field: 'regex', op: 'matches', value: LARGE }] }],
    ['a question', { questions: [question] }],
  ])('in %s', (_, fields) => {
    test('is refused on saving', () => {
      expect(problemOf(fields)).toContain('too large');
    });

    test('is still read in a stored service, so that it can be corrected', () => {
      expect(serviceSchema.parse({ ...stored, ...fields })).toMatchObject(fields);
    });
  });
});
