import { strings } from '../../locales/index.js';
import { clearResult, showProblem } from './card.js';
import { hasAutoNext, isCovered, readMethodOf } from './selectors.js';
import { PHASE } from './state.js';
import { runAfter } from './watchStore.js';

const AUTO_NEXT_MS = 1_500;
const JUST_SCANNED_MS = 1_500;
/** How long one press of the trigger waits for a code, which leaves time for a still. */
const TRIGGER_MS = 3_000;
/** Long enough to read, and short enough that the next person does not see it. */
const KIOSK_CARD_MS = 4_000;

/** What Scan does by itself after a while. Returns a function for each timer that stops it. */
export function startTimers(session) {
  const { store } = session;
  const rearm = () => store.setState({ phase: PHASE.ready });
  const hideJustScanned = () => store.setState({ repeatedRead: null });

  function endTriggerPress() {
    clearResult(session);
    showProblem(session, strings.scan.problems.noCode);
  }

  return [
    runAfter(store, cardWithAutoNext, AUTO_NEXT_MS, rearm),
    runAfter(store, ({ repeatedRead }) => repeatedRead, JUST_SCANNED_MS, hideJustScanned),
    runAfter(store, isTriggerPressed, TRIGGER_MS, endTriggerPress),
    runAfter(store, shownOnKiosk, KIOSK_CARD_MS, () => clearResult(session)),
  ];
}

function cardWithAutoNext(state) {
  return state.phase === PHASE.result && hasAutoNext(state) && !isCovered(state);
}

function isTriggerPressed(state) {
  return state.phase === PHASE.searching && readMethodOf(state) === 'triggering';
}

function shownOnKiosk(state) {
  const isInSight = state.service.kiosk && state.phase !== PHASE.checking && !isCovered(state);
  return isInSight && (state.outcome ?? state.problem);
}
