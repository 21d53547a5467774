/**
 * Batch and Selecting. The state's `batch` is what `readManyCodes` has found so far, with the
 * `outcomes` of the reads that are saved, and `finished` once the decoder is done.
 */

import { strings } from '../../locales/index.js';
import { readManyCodes } from '../readManyCodes.js';
import { askQuestions, clearResult, showProblem } from './card.js';
import { saveAndShow } from './save.js';
import { modeOf } from './selectors.js';
import { PHASE } from './state.js';

const { problems } = strings.scan;

/** Lists the codes of one picture as they are found. Batch also saves them. */
export async function findManyCodes(session, signal) {
  const { store, camera } = session;
  // Every code is saved with the inputs, such as a quantity, that were set at the press.
  const { service, inputs } = store.getState();
  const isSelecting = modeOf(store.getState()) === 'selecting';

  async function onFound(found, newReads) {
    updateBatch(session, found, isSelecting ? PHASE.choosing : PHASE.batch);
    if (!isSelecting && newReads.length > 0) await saveAndShow(session, newReads, inputs);
  }

  const search = { camera, service, thumbnails: isSelecting, signal, onFound };
  const found = await readManyCodes(search);
  if (signal.aborted) return;
  if (found.reads.length > 0) {
    updateBatch(session, { finished: true, problem: found.problem }, store.getState().phase);
    return;
  }
  clearResult(session);
  showProblem(session, found.problem ?? whyNothingWasRead(found));
}

function whyNothingWasRead({ leftOut, unread }) {
  if (leftOut > 0) return problems.allFiltered;
  return unread.length > 0 ? problems.noneRead : problems.noCode;
}

/** Scans the codes that were ticked. A single one gets the card instead of a list. */
export function scanChosen(session, reads) {
  const onlyChosen = { reads, finished: true, tooMany: false, leftOut: 0, unread: [] };
  if (reads.length === 1) clearResult(session);
  else updateBatch(session, onlyChosen, PHASE.batch);
  return saveAndShow(session, reads, session.store.getState().inputs);
}

/** A batch is asked its questions once, when its list is closed. */
export function closeBatch(session) {
  const { outcomes } = session.store.getState().batch;
  clearResult(session);
  askQuestions(session, outcomes);
}

function updateBatch({ store }, changes, phase) {
  store.setState(({ batch }) => ({ phase, batch: { outcomes: [], ...batch, ...changes } }));
}
