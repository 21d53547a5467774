import { describe, expect, test } from 'vitest';
import { finishedAnswers, questionsToAsk, readAnswer } from './answers.js';
import { questionInputSchema } from './schemas/question.js';

const question = (id, type, fields) =>
  questionInputSchema.parse({ id, type, prompt: id, ...fields });
const when = (questionId, equals) => ({ showIf: { questionId, equals } });
const read = (type, value, fields) => readAnswer(question('q', type, fields), { value });

function answers(values) {
  return Object.entries(values).map(([questionId, value]) => ({ questionId, value }));
}

function askedIds(script, values) {
  return questionsToAsk(script, answers(values)).map(({ id }) => id);
}

const DAMAGE = [
  question('damaged', 'choice', { options: ['Yes', 'No'] }),
  question('kind', 'text', { required: true, ...when('damaged', 'Yes') }),
  question('litres', 'number', when('kind', 'Leak')),
];

describe('conditions', () => {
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
    const script = [question('kg', 'number'), question('why', 'text', when('kg', '1.5'))];

    expect(askedIds(script, { kg: '1,50' })).toContain('why');
  });

  test("a hidden question's old answer is dropped", () => {
    const entered = answers({ damaged: 'No', kind: 'Leak', litres: '2' });

    expect(finishedAnswers(DAMAGE, entered)).toEqual(answers({ damaged: 'No' }));
  });

  test('an optional question left empty stores nothing', () => {
    const entered = answers({ litres: ' ', kind: 'Leak', damaged: 'Yes' });

    expect(finishedAnswers(DAMAGE, entered)).toEqual(answers({ damaged: 'Yes', kind: 'Leak' }));
  });
});

describe('numbers', () => {
  test.each([
    ['1,5', '1.5'],
    [' 12 ', '12'],
    ['-18,5', '-18.5'],
    ['−3', '-3'],
    ['-0', '0'],
    ['1.234,5', '1234.5'],
  ])('%j is stored as %s', (typed, value) => {
    expect(read('number', typed)).toEqual({ value });
  });

  test.each(['abc', '-', '1,2,3', '1e3', '--1'])('%j is refused', (typed) => {
    expect(read('number', typed)).toHaveProperty('problem');
  });

  test('a number with two meanings gets a message that names both', () => {
    expect(read('number', '1,500').problem).toContain('Write 1500 or 1.5.');
  });

  test.each([
    ['-0,1', { problem: 'Enter 0 or more.' }],
    ['0', { value: '0' }],
    ['10', { value: '10' }],
    ['10,1', { problem: 'Enter 10 or less.' }],
  ])('%s between 0 and 10 gives %j', (typed, outcome) => {
    expect(read('number', typed, { min: 0, max: 10, required: true })).toEqual(outcome);
  });

  test('a pattern sees the decimals that were typed', () => {
    expect(read('number', '2,50', { validateRegex: '\\d+\\.\\d\\d' })).toEqual({ value: '2.5' });
  });
});

describe('other checks', () => {
  test('spaces do not answer a required question', () => {
    expect(read('text', '  ', { required: true }).problem).toBe('This question needs an answer.');
  });

  test('a file answers a required photo question', () => {
    const photo = question('q', 'photo', { required: true });

    expect(readAnswer(photo, { value: '', mediaPath: 'a.jpg' })).toEqual({ value: '' });
  });

  test.each(['text', 'secondaryScan'])('a %s pattern must match the whole answer', (type) => {
    expect(read(type, 'A12', { validateRegex: 'A\\d\\d' })).toEqual({ value: 'A12' });
    expect(read(type, 'A123', { validateRegex: 'A\\d\\d' })).toHaveProperty('problem');
  });

  test('an optional question with a pattern may stay empty', () => {
    expect(read('text', '', { validateRegex: '\\d+' })).toEqual({ value: '' });
  });

  test('an option that has since been removed must be chosen again', () => {
    expect(read('dropdown', 'Old', { options: ['New'] })).toHaveProperty('problem');
  });

  test('a scanned answer past the limit is refused by naming it', () => {
    expect(read('secondaryScan', 'x'.repeat(8001)).problem).toBe('Use at most 8,000 characters.');
  });

  test('a NUL in a scanned answer becomes a character that can be stored', () => {
    expect(read('secondaryScan', 'A\0B')).toEqual({ value: 'A\u2400B' });
  });
});
