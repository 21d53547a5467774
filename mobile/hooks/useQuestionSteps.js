import {
  answerTo,
  finishedAnswers,
  questionsToAsk,
  readAnswer,
  withAnswer,
} from '@scanstead/core/answers.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../contexts/PhoneContext.js';

/**
 * Where the operator stands in a script. `input` is a ref to the shown input, whose `finish()`, if it
 * has one, resolves to an answer that is only made on leaving the step.
 */
export function useQuestionSteps(flow, input) {
  const { questions, initialAnswers = [], draft, onProgress, onSubmit } = flow;
  const { mediaFiles } = useDevice();
  const [answers, setAnswers] = useState(draft?.answers ?? initialAnswers);
  const [questionId, setQuestionId] = useState(draft?.questionId);
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  const isMoving = useRef(false);

  const asked = questionsToAsk(questions, answers);
  const question = asked.find(({ id }) => id === questionId) ?? asked[0];
  const position = asked.indexOf(question);
  const answer = answerTo(question, answers);

  const report = useEffectEvent((progress) => onProgress?.(progress));
  useEffect(() => {
    report({ answers, questionId: question.id });
  }, [answers, question.id]);

  function change(entered) {
    const isSaved = initialAnswers.some(({ mediaPath }) => mediaPath === answer.mediaPath);
    if (answer.mediaPath && !isSaved) mediaFiles.remove(answer.mediaPath);
    const changed = withAnswer(answers, { questionId: question.id, value: '', ...entered });
    setAnswers(changed);
    setProblem(null);
    return changed;
  }

  function show(step, itsProblem = null) {
    setQuestionId(step.id);
    setProblem(itsProblem);
  }

  function advance(entered) {
    const steps = questionsToAsk(questions, entered);
    // Earlier steps are checked again, because the script may have changed since a draft was made.
    for (const step of steps.slice(0, position + 1)) {
      const read = readAnswer(step, answerTo(step, entered));
      if (read.problem) return show(step, read.problem);
    }
    const next = steps[position + 1];
    return next ? show(next) : onSubmit(finishedAnswers(questions, entered));
  }

  async function leaveStep(move) {
    if (isMoving.current) return;
    isMoving.current = true;
    setBusy(true);
    try {
      const finished = await input.current?.finish();
      await move(finished ? change(finished) : answers);
    } catch (error) {
      setProblem(error.message);
    }
    isMoving.current = false;
    setBusy(false);
  }

  return {
    question,
    answer,
    number: position + 1,
    total: asked.length,
    problem,
    busy,
    change,
    forward: () => leaveStep(advance),
    back: () => leaveStep(() => show(asked[position - 1])),
  };
}
