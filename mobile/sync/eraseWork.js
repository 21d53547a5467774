import { listMediaNamesOf } from '../storage/media.js';
import { deleteWork } from '../storage/erasedWork.js';
import { removeUnlessInUse } from './removePictures.js';

/** Deletes the scans and runs with these ids, with their pictures and half-entered answers. */
export async function eraseWork(phone, ids) {
  const { db, preferences } = phone;
  const erasedIds = new Set(ids);
  const isErased = ({ scanIds }) => scanIds.every((id) => erasedIds.has(id));
  const { answerDrafts } = preferences.getState();
  await preferences.setState({ answerDrafts: answerDrafts.filter((draft) => !isErased(draft)) });

  const draftedAnswers = answerDrafts.filter(isErased).flatMap(({ answers }) => answers);
  const draftedNames = draftedAnswers.map(({ mediaPath }) => mediaPath).filter(Boolean);
  const storedNames = await listMediaNamesOf(db, ids);
  await deleteWork(db, ids);
  await removeUnlessInUse(phone, [...draftedNames, ...storedNames]);
}
