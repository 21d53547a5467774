/** What Scan shows of an outcome: the card or a batch's row, a sound, the tally and the questions. */

import { giveFeedback } from '../giveFeedback.js';
import { countVerdicts, spokenText } from '../outcomeFacts.js';
import { giveUpRetry } from '../saveReads.js';
import { PHASE } from './state.js';

/** Holds the phase `checking` until `work` and every other save are done. A batch keeps its phase. */
export async function whileChecking({ store }, work) {
  function countSaves(change) {
    const state = { ...store.getState(), savesUnderWay: store.getState().savesUnderWay + change };
    store.setState({ ...state, phase: state.batch ? state.phase : phaseOfCard(state) });
  }

  countSaves(1);
  try {
    await work();
  } finally {
    countSaves(-1);
  }
}

function phaseOfCard({ savesUnderWay, outcome }) {
  if (savesUnderWay > 0) return PHASE.checking;
  return outcome ? PHASE.result : PHASE.ready;
}

/** Puts outcomes into the open batch, or else the last of them on the card. */
export function showOutcomes(session, outcomes) {
  const { store } = session;
  const { batch } = store.getState();
  const [gravest] = countVerdicts(outcomes);
  countInTally(session, outcomes);
  announce(session, gravest.tone, spokenText(outcomes));

  if (batch) {
    const reads = outcomes.map(({ read }) => read);
    const others = batch.outcomes.filter(({ read }) => !reads.includes(read));
    store.setState({ batch: { ...batch, outcomes: [...others, ...outcomes] } });
  } else {
    store.setState({ outcome: outcomes.at(-1), problem: null });
    askQuestions(session, outcomes);
  }
}

export function countInTally({ store, tally }, outcomes) {
  store.setState({ tally: tally.count(scansOf(outcomes)) });
}

export function askQuestions({ store, screen }, outcomes) {
  const unanswered = scansOf(outcomes).filter((scan) => scan.unanswered);
  if (unanswered.length === 0) return;
  const scanIds = unanswered.map(({ id }) => id);
  screen.openQuestions({ serviceId: store.getState().service.id, scanIds, askAt: 'scan' });
}

/** Takes away the card, the batch and any problem, and leaves the phase `searching`. */
export function clearResult({ phone, store }) {
  giveUpRetry(phone);
  const cleared = { outcome: null, batch: null, problem: null };
  store.setState((state) => ({ ...cleared, phase: phaseOfCard({ ...state, ...cleared }) }));
}

export function showProblem({ store }, problem) {
  store.setState({ problem });
}

/** Call when a read was not saved, so that the last scan's card is not taken for its result. */
export function removeLastCard(session) {
  if (session.store.getState().outcome) clearResult(session);
}

export function showNotSaved(session, problem) {
  removeLastCard(session);
  showProblem(session, problem);
  announce(session, 'bad', problem);
}

function announce({ phone, screen }, tone, words) {
  giveFeedback(phone, tone);
  screen.speak(words);
}

function scansOf(outcomes) {
  return outcomes.map(({ scan }) => scan).filter(Boolean);
}
