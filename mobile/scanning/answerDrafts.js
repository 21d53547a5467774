/**
 * A draft is `{ serviceId, scanIds, askAt, answers, questionId, isOpen }`: what was entered for some
 * scans before Submit, and at which question. `isOpen` stays true if the app is killed meanwhile.
 */

import { finishedAnswers, withAnswer } from '@scanstead/core/answers.js';
import { questionsForScan } from '@scanstead/core/questions.js';
import { findScans } from '../storage/scans.js';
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

export async function dropDraftsOfDeletedScans({ db, preferences }) {
  const answerDrafts = [];
  for (const draft of preferences.getState().answerDrafts) {
    if ((await findScans(db, draft.scanIds)).length > 0) answerDrafts.push(draft);
  }
  await preferences.setState({ answerDrafts });
}

/** A batch is asked once, and each of its scans gets the answers to the questions that apply to it. */
export async function submitAnswers(phone, { service, scans, askAt }, answers) {
  const groups = new Map();
  for (const scan of scans) {
    const questions = questionsForScan(service, scan, askAt);
    const key = questions.map(({ id }) => id).join();
    if (!groups.has(key)) groups.set(key, { questions, ids: [] });
    groups.get(key).ids.push(scan.id);
  }
  for (const { ids, questions } of groups.values()) {
    await answerScans(phone, ids, questions, finishedAnswers(questions, answers));
  }
  const scanIds = scans.map(({ id }) => id);
  await phone.preferences.setState({ answerDrafts: otherDrafts(phone, { scanIds, askAt }) });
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
