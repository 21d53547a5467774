import { answerTo, withAnswer } from '@scanstead/core/questions/answers.js';
import { finishedAnswers, stepsOf } from '@scanstead/core/questions/reviewAnswers.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePhone } from '../../contexts/PhoneContext.js';
import { reportError } from '../../state/reportError.js';
import { useAnswerReviews } from './useAnswerReviews.js';

/** A press this soon after a step, with nothing entered since, is the second half of a double tap. */
const DOUBLE_TAP_MS = 400;

/**
 * Where the operator stands in a script. `input` is a ref to the shown input, whose `finish()`, if it
 * has one, resolves to an answer that is only made on leaving the step.
 */
export function useQuestionSteps(flow, input) {
  const { questions, initialAnswers = [], draft, onProgress, onSubmit } = flow;
  const phone = usePhone();
  const review = useAnswerReviews(flow);
  const [answers, setAnswers] = useState(draft?.answers ?? initialAnswers);
  const [questionId, setQuestionId] = useState(draft?.questionId);
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  const isMoving = useRef(false);
  const steppedAt = useRef(-Infinity);

  const steps = stepsOf(questions, review(answers));
  const step = steps.find(({ question }) => question.id === questionId) ?? steps[0];
  const position = steps.indexOf(step);
  const question = step?.question;
  const answer = question && answerTo(question, answers);

  const report = useEffectEvent((progress) => onProgress?.(progress));
  useEffect(() => {
    report({ answers, questionId: question?.id });
  }, [answers, question?.id]);

  function change(entered) {
    const isSaved = initialAnswers.some(({ mediaPath }) => mediaPath === answer.mediaPath);
    if (answer.mediaPath && !isSaved) phone.device.mediaFiles.remove(answer.mediaPath);
    const { id, prompt, type } = question;
    const changed = withAnswer(answers, { questionId: id, prompt, value: '', ...entered });
    setAnswers(changed);
    setProblem(null);
    // A place arrives by itself, so it does not show that the operator has seen the question.
    if (type !== 'gps') steppedAt.current = -Infinity;
    return changed;
  }

  function show(shown, itsProblem = null) {
    setQuestionId(shown.question.id);
    setProblem(itsProblem);
  }

  async function advance(entered) {
    const reviews = review(entered);
    const ahead = stepsOf(questions, reviews);
    // Earlier steps are checked again, because the script may have changed since a draft was made.
    const blocked = ahead.slice(0, position + 1).find((one) => one.problem);
    if (blocked) show(blocked, blocked.problem);
    else if (ahead[position + 1]) show(ahead[position + 1]);
    else await onSubmit(finishedAnswers(reviews[0]), entered);
  }

  async function leaveStep(move) {
    if (isMoving.current || performance.now() - steppedAt.current < DOUBLE_TAP_MS) return;
    isMoving.current = true;
    setBusy(true);
    try {
      const finished = await input.current?.finish();
      await move(finished ? change(finished) : answers);
      steppedAt.current = performance.now();
    } catch (error) {
      reportError(phone, error);
      setProblem(error.message);
    }
    isMoving.current = false;
    setBusy(false);
  }

  return {
    question,
    answer,
    number: position + 1,
    total: steps.length,
    problem,
    warning: step?.warning,
    busy,
    change,
    forward: () => leaveStep(advance),
    back: () => leaveStep(() => show(steps[position - 1])),
  };
}
