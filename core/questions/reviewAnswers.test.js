import { describe, expect, test } from 'vitest';
import { serviceInputSchema } from '../schemas/service.js';
import { subjectsOfScan } from './conditions.js';
import { finishedAnswers, reviewAnswers } from './reviewAnswers.js';

const question = (id, type, fields) => ({ id, type, prompt: id, ...fields });
const showIf = (questionId, equals) => ({ showIf: { questionId, equals } });
const answer = (name, op, rest) => ({ subject: 'answer', name, op, ...rest });

/** Reviews `values` by question id, for a scan of 00123 whose row had these `cells`. */
function review(fields, values, cells = {}) {
  const service = serviceInputSchema.parse({
    name: 'Dock',
    validation: 'database',
    databaseId: 'new',
    ...fields,
  });
  const details = Object.fromEntries(
    Object.entries(cells).map(([name, cell]) => [`column:${name}`, cell]),
  );
  const scan = { value: '00123', station: '', scannedAt: '2027-03-05T10:00:00Z', details };
  const entered = Object.entries(values).map(([questionId, value]) => ({ questionId, value }));
  return reviewAnswers(service, entered, subjectsOfScan(service, scan, 'Europe/Berlin'));
}

const askedIds = (questions, values, cells) =>
  review({ questions }, values, cells).map((step) => step.question.id);
const storedValues = (questions, values) =>
  finishedAnswers(review({ questions }, values)).map(({ value }) => value);

describe('showIf', () => {
  const DAMAGE = [
    question('damaged', 'choice', { options: ['Yes', 'No'] }),
    question('kind', 'text', { required: true, ...showIf('damaged', 'Yes') }),
    question('litres', 'number', showIf('kind', 'Leak')),
  ];

  test('a question is skipped while its condition is false', () => {
    expect(askedIds(DAMAGE, { damaged: 'No' })).toEqual(['damaged']);
  });

  test('an answer left on a skipped question opens no follow-up', () => {
    expect(askedIds(DAMAGE, { damaged: 'No', kind: 'Leak' })).toEqual(['damaged']);
  });

  test('typed text meets a condition in any letter case', () => {
    expect(askedIds(DAMAGE, { damaged: 'Yes', kind: ' leak ' })).toContain('litres');
  });

  test('a number meets a condition in any spelling', () => {
    const script = [question('kg', 'number'), question('why', 'text', showIf('kg', '1.5'))];

    expect(askedIds(script, { kg: '1,50' })).toContain('why');
  });

  test('the word today is only a word', () => {
    const script = [question('due', 'text'), question('hour', 'text', showIf('due', 'today'))];

    expect(askedIds(script, { due: 'tomorrow' })).toEqual(['due']);
  });

  test("a hidden question's old answer is dropped", () => {
    expect(storedValues(DAMAGE, { damaged: 'No', kind: 'Leak', litres: '2' })).toEqual(['No']);
  });

  test('an optional question left empty stores nothing', () => {
    expect(storedValues(DAMAGE, { litres: ' ', kind: 'Leak', damaged: 'Yes' })).toEqual([
      'Yes',
      'Leak',
    ]);
  });
});

describe("a question's conditions", () => {
  test.each([
    ['4', ['quantity', 'photo']],
    ['3', ['quantity']],
    ['', ['quantity']],
  ])('a photo if the quantity is above 3: "%s" asks %j', (quantity, ids) => {
    const when = [answer('quantity', 'above', { value: 3 })];

    expect(
      askedIds([question('quantity', 'number'), question('photo', 'photo', { when })], {
        quantity,
      }),
    ).toEqual(ids);
  });

  test.each([
    [{ Type: 'vip' }, ['drink']],
    [{ Type: 'Standard' }, []],
    [{}, ['drink']],
  ])('only for VIP: the cells %j ask %j', (cells, ids) => {
    const when = [{ subject: 'column', name: 'Type', op: 'is', value: 'VIP' }];

    expect(askedIds([question('drink', 'text', { when })], {}, cells)).toEqual(ids);
  });
});

describe('a check on an answer', () => {
  const fridge = (outcome) => ({
    questions: [question('degrees', 'number')],
    checks: [
      {
        when: [answer('degrees', 'above', { other: { subject: 'column', name: 'Max' } })],
        outcome,
        message: 'Too warm',
      },
    ],
  });
  const SPECIMEN = {
    questions: [
      question('taken', 'choice', { options: ['Yes', 'No'] }),
      question('tube', 'secondaryScan', showIf('taken', 'Yes')),
    ],
    checks: [
      {
        when: [answer('tube', 'isNot', { other: { subject: 'value' } })],
        outcome: 'refuse',
        message: 'Wrong tube',
      },
    ],
  };

  test.each([
    ['8,5', '8', 'Too warm'],
    ['8', '8,0', undefined],
    ['9', '10', undefined],
    ['-17', '−18 °C', 'Too warm'],
    ['30', '', undefined],
  ])('%s against a Max of "%s" warns: %s', (degrees, Max, warning) => {
    expect(review(fridge('warn'), { degrees }, { Max })[0].answer.warning).toBe(warning);
  });

  test('a refusal is the problem of its question', () => {
    expect(review(fridge('refuse'), { degrees: '9' }, { Max: '8' })[0].problem).toBe('Too warm');
  });

  test('a cell that cannot be compared marks the answer, and does not hold the operator up', () => {
    const [step] = review(fridge('refuse'), { degrees: '9' }, { Max: 'cold' });

    expect(step.problem).toBeUndefined();
    expect(step.answer.warning).toMatch('Cannot check Max: "cold" is not a number');
  });

  test.each([
    ['00123\n', undefined],
    ['123', 'Wrong tube'],
  ])('a second scan %j against the first, 00123: %s', (tube, problem) => {
    expect(review(SPECIMEN, { taken: 'Yes', tube })[1].problem).toBe(problem);
  });

  test('it does not run when its question was skipped', () => {
    expect(review(SPECIMEN, { taken: 'No' }).map(({ problem }) => problem)).toEqual([undefined]);
  });
});
