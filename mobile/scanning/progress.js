import { findUseCase } from '@scanstead/core/useCases/index.js';
import { inputOfRun } from '@scanstead/core/useCases/runLines.js';
import pLimit from 'p-limit';
import { correctedNow } from '../state/clock.js';
import { listChangedCodes, startNotingChanges } from '../storage/changedCodes.js';
import { findRows } from '../storage/databaseRows.js';
import { listCodesOfRows, listScannedCodes, loadRowsAndScans } from '../storage/progress.js';
import { isDatabaseComplete } from './decideOnPhone.js';

const MOST_ROWS_LEFT_LISTED = 50;
/** Scans share the one connection, and can slip between statements. */
const CODES_A_STATEMENT = 500;

/**
 * Returns `(service, run) => { label, found, expected, left, rowsLeft }`, or null while nothing is due
 * or the database is unfinished. Where those inside are counted, it also gives `inside`, `capacity`
 * and the `input` that the next scan must carry.
 *
 * It goes through the database once for each run, day or round. After that it looks only at the codes
 * that have changed, so it is cheap to call after every scan.
 */
export function createProgressReader(phone) {
  const inTurn = pLimit(1);
  let tally;

  async function read(service, run) {
    const goal = goalOf(phone, service, run);
    if (!goal || !service.databaseId || !isDatabaseComplete(phone, service)) return null;

    const key = JSON.stringify([service.id, service.databaseId, run?.id, goal]);
    if (tally?.key !== key) tally = { key, ...(await countAll(phone.db, service, goal)) };
    const changed = await listChangedCodes(phone.db, service, tally.seq);
    await countCodes(phone.db, { service, goal, tally }, changed.codes);
    tally.seq = changed.seq;
    return summarise(phone.db, { service, goal, tally });
  }

  return (service, run) => inTurn(() => read(service, run));
}

function goalOf(phone, service, run) {
  const { timeZone } = phone.account.getState().organisation;
  const now = correctedNow(phone);
  return findUseCase(service)?.progress?.({
    service,
    runId: run?.id,
    input: inputOfRun(run),
    now,
    timeZone,
  });
}

/** A tally holds the codes in each state, and the `seq` of the last change that it has seen. */
async function countAll(db, service, goal) {
  const seq = await startNotingChanges(db);
  const tally = { seq, codes: { left: new Set(), found: new Set(), inside: new Set() } };
  const listed = await listCodesOfRows(db, service.databaseId, goal.rowsWith);
  const scanned = goal.rowsWith ? [] : await listScannedCodes(db, service.id, goal.since);
  await countCodes(db, { service, goal, tally }, [...new Set([...listed, ...scanned])]);
  return tally;
}

async function countCodes(db, { service, goal, tally }, codes) {
  const sets = Object.values(tally.codes);
  for (let start = 0; start < codes.length; start += CODES_A_STATEMENT) {
    const some = codes.slice(start, start + CODES_A_STATEMENT);
    const loaded = await loadRowsAndScans(db, service, some, goal.since ?? '');
    for (const [code, { columns, scans }] of loaded) {
      for (const set of sets) set.delete(code);
      tally.codes[goal.stateOf(columns, scans)]?.add(code);
    }
  }
}

async function summarise(db, { service, goal, tally }) {
  const { left, found, inside } = tally.codes;
  const progress = {
    label: goal.label,
    expected: left.size + found.size + inside.size,
    found: found.size + inside.size,
    left: left.size,
    rowsLeft: goal.listsLeft ? await findRows(db, service.databaseId, firstOf(left)) : null,
  };
  if (goal.capacity === undefined) return progress;
  return {
    ...progress,
    inside: inside.size,
    capacity: goal.capacity,
    input: { inside: inside.size },
  };
}

function firstOf(codes) {
  const first = [];
  for (const code of codes) {
    if (first.length === MOST_ROWS_LEFT_LISTED) break;
    first.push(code);
  }
  return first;
}
