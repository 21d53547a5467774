import { inputOfRun } from '@scanstead/core/runLines.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { correctedNow } from '../state/clock.js';
import { findRows } from '../storage/listRows.js';
import {
  listCellsOfColumn,
  listExpectedKeys,
  listOthersCodes,
  listOwnCodes,
} from '../storage/progress.js';
import { listCountedCodes } from '../storage/runs.js';
import { isListComplete } from './decideOnPhone.js';

const MOST_ROWS_LEFT_LISTED = 50;
const NO_CODES = new Set();

/** Which rows the service's use expects now and which scans count toward them, if it says. */
function goalOf(phone, service, run) {
  const { timeZone } = phone.account.getState().organisation;
  const moment = { service, input: inputOfRun(run), now: correctedNow(phone), timeZone };
  return findUse(service)?.progress?.(moment);
}

/**
 * Returns `(service, run) => { label, found, expected, left, rowsLeft }`, or null while nothing is due or
 * the list is unfinished. It goes through the list and others' scans again only after a download
 * has changed them, so it is cheap to call after every scan.
 */
export function createProgressReader(phone) {
  const { db } = phone;
  const rememberedKeys = rememberLast();
  const rememberedOthers = rememberLast();

  return async (service, run) => {
    const goal = goalOf(phone, service, run);
    if (!goal || !service.databaseId || !isListComplete(phone, service)) return null;

    const list = [goal.rows, feedVersion(phone, service.databaseId)];
    const expected = await rememberedKeys(list, () =>
      listExpectedKeys(db, service.databaseId, goal.rows),
    );
    const expectedAmong = (codes) => new Set([...codes].filter((code) => expected.has(code)));

    const isOfRun = goal.scans === 'run';
    const byOthers = isOfRun
      ? NO_CODES
      : await rememberedOthers([list, goal.scans, feedVersion(phone, service.id)], () =>
          listOthersCodes(db, service.id, goal.scans).then(expectedAmong),
        );
    const own = expectedAmong(
      await (isOfRun ? listCountedCodes(db, run.id) : listOwnCodes(db, service.id, goal.scans)),
    );

    const isLeft = (key) => !own.has(key) && !byOthers.has(key);
    const found = byOthers.size + [...own].filter((code) => !byOthers.has(code)).length;
    return {
      label: goal.label,
      expected: expected.size,
      found,
      left: expected.size - found,
      rowsLeft: goal.listsLeft
        ? await findRows(db, service.databaseId, firstKeys(expected, isLeft))
        : null,
    };
  };
}

/** The questions that start a run. One that names a bin or a route suggests those on the list. */
export function questionsAtRunStart(phone, service) {
  const column = goalOf(phone, service)?.rows.column;
  const withSuggestions = async (question) =>
    question.id === column && service.databaseId
      ? { ...question, suggestions: await listCellsOfColumn(phone.db, service.databaseId, column) }
      : question;
  return Promise.all(
    service.questions.filter(({ askAt }) => askAt === 'runStart').map(withSuggestions),
  );
}

function feedVersion({ status }, id) {
  const { generation, loaded, loading } = status.getState().feeds[id] ?? {};
  return [id, generation, loaded, loading];
}

/** Returns `(key, load) => promise`, which loads again only when the key differs from the last. */
function rememberLast() {
  let last = {};
  return (parts, load) => {
    const key = JSON.stringify(parts);
    if (key !== last.key) {
      last = { key, loading: load() };
      last.loading.catch(() => (last = {}));
    }
    return last.loading;
  };
}

function firstKeys(keys, isWanted) {
  const first = [];
  for (const key of keys) {
    if (isWanted(key)) first.push(key);
    if (first.length === MOST_ROWS_LEFT_LISTED) break;
  }
  return first;
}
