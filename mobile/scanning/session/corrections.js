/** The buttons on a card or on a batch's row. */

import { strings } from '../../locales/index.js';
import { reportError } from '../../state/reportError.js';
import { recordAnyway, undoScan } from '../changeScans.js';
import { retryScan } from '../saveReads.js';
import { countInTally, showOutcomes, showProblem, whileChecking } from './card.js';

export function undoOutcome(session, { read, scan }) {
  return showChange(session, async () => ({ read, scan: await undoScan(session.phone, scan.id) }));
}

export function recordOutcomeAnyway(session, { read, scan }) {
  const { service } = session.store.getState();
  return showChange(session, async () => ({
    read,
    scan: await recordAnyway(session.phone, service, scan.id),
  }));
}

export function retryOutcome(session, outcome) {
  const { service } = session.store.getState();
  return showChange(session, () => retryScan(session.phone, service, outcome));
}

function showChange(session, change) {
  return whileChecking(session, async () => {
    try {
      const changed = await change();
      if (isOnScreen(session.store.getState(), changed.read)) showOutcomes(session, [changed]);
      else countInTally(session, [changed]);
    } catch (error) {
      reportError(session.phone, error);
      showProblem(session, strings.scan.problems.change);
    }
  });
}

/** A newer scan may have taken the card's place while the change was saved. */
function isOnScreen({ outcome, batch }, read) {
  return batch ? batch.reads.includes(read) : outcome?.read === read;
}
