/**
 * A draft is `{ serviceId, scanIds, askAt, answers, questionId, isOpen }`: what was entered for some
 * scans before Submit, and at which question. `isOpen` stays true if the app is killed meanwhile.
 */

import { withAnswer } from '@scanstead/core/questions/answers.js';
import { subjectsOfScan } from '@scanstead/core/questions/conditions.js';
import { questionsForScan } from '@scanstead/core/questions/questionsForScan.js';
import { finishedAnswers, reviewAnswers } from '@scanstead/core/questions/reviewAnswers.js';
import { answerScans } from './changeScans.js';

const DRAFTS_KEPT = 20;

function isFor(draft, { scanIds, askAt }) {
  return draft.askAt === askAt && scanIds.some((id) => draft.scanIds.includes(id));
}

function otherDrafts({ preferences }, asking) {
  return preferences.getState().answerDrafts.filter((draft) => !isFor(draft, asking));
}

export function findDraft({ preferences }, asking) {
  return preferences.getState().answerDrafts.find((draft) => isFor(draft, asking));
}

export function keepDraft(phone, draft) {
  const answerDrafts = [draft, ...otherDrafts(phone, draft)].slice(0, DRAFTS_KEPT);
  return phone.preferences.setState({ answerDrafts });
}

/**
 * A batch is asked once, and each of its scans gets the answers to the questions that apply to it.
 *
 * @returns {Promise<Array<{ id, problem }>>} the scans for which a check refused them
 */
export async function submitAnswers(phone, { service, scans, askAt }, entered) {
  const { timeZone } = phone.account.getState().organisation;
  const groups = new Map();
  const refused = [];
  for (const scan of scans) {
    const questions = questionsForScan(service, scan, askAt);
    const subjects = subjectsOfScan(service, scan, timeZone);
    const review = reviewAnswers({ questions, checks: service.checks }, entered, subjects);
    const problem = review.find((one) => one.problem)?.problem;
    if (problem) {
      refused.push({ id: scan.id, problem });
      continue;
    }
    const answers = finishedAnswers(review);
    const key = JSON.stringify([questions.map(({ id }) => id), answers]);
    if (!groups.has(key)) groups.set(key, { questions, answers, ids: [] });
    groups.get(key).ids.push(scan.id);
  }
  for (const { ids, questions, answers } of groups.values()) {
    await answerScans(phone, ids, questions, answers);
  }
  const scanIds = scans.map(({ id }) => id);
  await phone.preferences.setState({ answerDrafts: otherDrafts(phone, { scanIds, askAt }) });
  return refused;
}

/** Puts a photo during which Android closed the app into its draft, and returns that draft or null. */
export async function recoverPhoto(phone) {
  const [draft] = phone.preferences.getState().answerDrafts;
  if (!draft?.isOpen) return null;
  await keepDraft(phone, { ...draft, isOpen: false });

  const { uri } = await phone.device.photos.recover();
  if (!uri) return null;
  const mediaPath = await phone.device.mediaFiles.keep(uri, 'jpg');
  const answers = withAnswer(draft.answers, { questionId: draft.questionId, value: '', mediaPath });
  await keepDraft(phone, { ...draft, answers, isOpen: false });
  return draft;
}
