/** A kiosk shows nothing of one visitor to the next. */

import { SECOND_MS } from '@scanstead/core/common/days.js';
import { identifyOnPhone } from '../decideOnPhone.js';
import { clearResult } from './card.js';
import { resetInputs } from './inputs.js';
import { endAbandonedRun } from './openRun.js';
import { hasVisitorRuns, isCovered, lacksRun } from './selectors.js';
import { runAfter } from './watchStore.js';

const IDLE_MS = 15 * SECOND_MS;
/** How long "Still there?" waits for a tap. */
export const STILL_THERE_MS = 10 * SECOND_MS;

/** Returns a function for each of its timers that stops it. */
export function watchForVisitorLeaving(session) {
  const { store } = session;
  const isAsking = ({ isAskingStillThere }) => isAskingStillThere;
  return [
    runAfter(store, visitorActivity, IDLE_MS, () => onIdle(session)),
    runAfter(store, isAsking, STILL_THERE_MS, () => endVisit(session)),
  ];
}

/** The wait starts again whenever one of these changes. */
function visitorActivity({ service, isVisitorBusy, lastActivityAt, inFront, sheet, run, inputs }) {
  if (!service.kiosk || isVisitorBusy) return null;
  return [lastActivityAt, inFront, sheet, run?.id, ...Object.values(inputs)];
}

function onIdle(session) {
  const state = session.store.getState();
  const hasLeftSomethingOpen = isCovered(state) || (state.run && hasVisitorRuns(state));
  if (hasLeftSomethingOpen) session.store.setState({ isAskingStillThere: true });
  else resetInputs(session);
}

async function endVisit(session) {
  await endAbandonedRun(session);
  resetInputs(session);
  clearResult(session);
  clearForNextVisitor(session);
}

/** Closes the questions or the sheet that the last visitor left open. Their scan stays, unanswered. */
export function clearForNextVisitor(session) {
  const { store, screen } = session;
  if (!store.getState().inFront) screen.bringToFront();
  store.setState({ sheet: null });
  noteActivity(session);
}

/** Whether a code that a question asked for is a scan of its own, such as another listed badge. */
export async function isNextVisitorsCode({ phone, store }, read) {
  const state = store.getState();
  if (state.isAskingStillThere) return true;
  if (lacksRun(state)) return false;
  const [{ code, row }] = await identifyOnPhone(phone, state.service, [read]);
  return row !== null && code !== state.outcome?.scan?.code;
}

export function noteActivity({ phone, store }) {
  store.setState({ lastActivityAt: phone.device.now(), isAskingStillThere: false });
}

export function setVisitorBusy({ store }, isVisitorBusy) {
  store.setState({ isVisitorBusy });
}
