import { describe, expect, test } from 'vitest';
import { QUESTION_LIST } from './questionList.js';
import { asTypedQuestion, typedQuestionSchema } from './typedQuestion.js';

const faultyFields = ({ error }) => error.issues.map(({ path }) => path.join('.'));

describe('a question', () => {
  const COUNT = {
    id: 'count',
    type: 'number',
    prompt: 'How many?',
    askAt: 'scan',
    options: [],
    when: [],
  };
  const WEIGHT = { ...COUNT, id: 'weight' };
  const check = (typed) =>
    typedQuestionSchema([WEIGHT]).safeParse({ ...asTypedQuestion(COUNT), ...typed });

  test('options are typed one a line, without blanks or repeats', () => {
    expect(check({ type: 'choice', options: ' Yes\r\n\nNo\nYes\n' }).data.options).toEqual([
      'Yes',
      'No',
    ]);
  });

  test('a minimum may be negative and have a decimal comma', () => {
    expect(check({ min: '-1,5' }).data.min).toBe(-1.5);
  });

  test('a saved bound is not read again as typed text', () => {
    expect(check({ max: 1.125 }).data.max).toBe(1.125);
  });

  test('a maximum below the minimum is refused at its field', () => {
    expect(faultyFields(check({ min: '5', max: '2' }))).toEqual(['max']);
  });

  test('a condition needs the answer to wait for', () => {
    const when = [{ subject: 'answer:weight', op: 'is', value: '' }];

    expect(faultyFields(check({ when }))).toEqual(['when.0.value']);
  });

  test('its conditions come out of the form as they went in', () => {
    const conditions = {
      showIf: { questionId: 'weight', equals: '0' },
      when: [
        { subject: 'column', name: 'Size: EU', op: 'oneOf', value: ['38,5'] },
        { subject: 'gs1', name: '3103', op: 'above', other: { subject: 'answer', name: 'weight' } },
      ],
    };

    expect(check(asTypedQuestion({ ...COUNT, ...conditions })).data).toMatchObject(conditions);
  });

  test('a follow-up moved above its question says what is wrong', () => {
    const followUp = { ...COUNT, id: 'why', showIf: { questionId: 'count', equals: '0' } };

    expect(QUESTION_LIST.describe([followUp, COUNT])[0].problem).toMatch('not asked before it');
  });
});
