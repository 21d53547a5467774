import { describe, expect, test } from 'vitest';
import { questionInputSchema } from '../schemas/question.js';
import { readAnswer } from './answers.js';

const question = (id, type, fields) =>
  questionInputSchema.parse({ id, type, prompt: id, ...fields });
const read = (type, value, fields) => readAnswer(question('q', type, fields), { value });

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
