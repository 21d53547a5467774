import { passesRules } from '@scanstead/core/barcodes/rules.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { strings } from '../../locales/index.js';
import { readOfRow } from '../findByName.js';
import { closeBatch } from './batch.js';
import { showNotSaved } from './card.js';
import { clearForNextVisitor, isNextVisitorsCode, noteActivity } from './kioskVisit.js';
import { saveAndShow } from './save.js';
import { hasVisitorRuns, isCovered, needsSetUp } from './selectors.js';
import { closeSheet } from './sheets.js';

/**
 * Makes a scan of one read, from any reader, and shows its result.
 *
 * @param {import('./scanSession.js').ScanSession} session
 * @param {import('../types.js').Read} read
 */
export async function scanRead(session, read) {
  const { phone, store, recentCodes } = session;
  const state = store.getState();

  if (isRepeat(session, read)) {
    store.setState({ repeatedRead: read });
    return;
  }
  const problem = reasonNotToSave(state, read);
  if (problem) {
    showNotSaved(session, problem);
    return;
  }

  if (state.service.kiosk) clearForNextVisitor(session);
  if (state.batch) closeBatch(session);
  recentCodes.add(read.value, phone.device.now());
  await saveAndShow(session, [read], state.inputs);
}

/** Scans a database row that the operator picked. The rules are about barcodes, so they do not apply. */
export function scanRow(session, row) {
  closeSheet(session);
  return saveAndShow(session, [readOfRow(row)], session.store.getState().inputs);
}

/** Gives a read at a kiosk's Second scan question to `onAnswer`, unless it is the next visitor's. */
export async function takeSecondScan(session, read, onAnswer) {
  if (await isNextVisitorsCode(session, read)) {
    await scanRead(session, read);
    return;
  }
  session.recentCodes.add(read.value, session.phone.device.now());
  noteActivity(session);
  onAnswer(read);
}

function isRepeat({ phone, store, recentCodes }, read) {
  if (!ignoresRepeats(store.getState(), read.captureType)) return false;
  const now = phone.device.now();
  recentCodes.forgetOld(now);
  recentCodes.markSeen([read.value], now);
  return recentCodes.has(read.value);
}

/** The camera's repeats never get here: readPicker.js leaves them out. */
function ignoresRepeats({ service, tagsNeedPress }, captureType) {
  const autoNext = service.autoNext || service.kiosk;
  if (captureType === 'nfc') return autoNext || !tagsNeedPress;
  const countsUnits = findUseCase(service)?.run?.hasQuantities;
  return captureType === 'keyboard' && autoNext && !countsUnits;
}

function reasonNotToSave(state, read) {
  // The open run may be somebody else's.
  if (state.isAskingStillThere && hasVisitorRuns(state)) return strings.kiosk.stillThere.notSaved;
  // On a kiosk, whatever covers Scan was left open by the last visitor.
  const isBusy = isCovered(state) && !state.service.kiosk;
  if (isBusy || needsSetUp(state)) return strings.scan.problems.notReady;
  return passesRules(state.service, read) ? null : strings.scan.skipReasons.filtered;
}
