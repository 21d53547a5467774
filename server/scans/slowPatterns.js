import { stepsOf } from '@scanstead/core/common/patterns.js';
import { takeInScans } from '@scanstead/core/intake/takeInScans.js';
import { decideScan } from '@scanstead/core/verdict/decideScan.js';
import { identifyScans, possibleCodesOfEach } from '@scanstead/core/verdict/matching.js';
import { findRows } from '../databases/rowQueries.js';
import { runOnThread } from './runOnThread.js';

// An admin's large pattern takes seconds on long text, and would keep every customer waiting. So the
// server runs patterns only through this file, which moves work that could be slow to another thread.

/** About 20 ms at worst. The largest pattern on the longest value takes ten times as many. */
const MOST_STEPS_ON_MAIN_THREAD = 500_000;

function run(work, given, { orgId, steps }) {
  return steps > MOST_STEPS_ON_MAIN_THREAD ? runOnThread(orgId, work.name, given) : work(...given);
}

export function findCodesWithoutStalling(lookUps) {
  const byPattern = lookUps.filter(({ service }) => service.matchOn === 'pattern');
  const steps = sumOf(
    byPattern,
    ({ value, service }) => stepsOf(service.matchPattern) * value.length,
  );
  return run(possibleCodesOfEach, [lookUps], { orgId: byPattern[0]?.service.orgId, steps });
}

export function identifyWithoutStalling(db, service, scans, loadRows = findRows) {
  const loadOwnRows = (codes) => loadRows(db, service.databaseId, codes);
  return identifyScans(scans, service, loadOwnRows, findCodesWithoutStalling);
}

export function decideWithoutStalling(facts) {
  const { service, scan, row } = facts;
  const steps = stepsToDecide([service], [scan], [row]);
  return run(decideScan, [facts], { orgId: service.orgId, steps });
}

export function takeInWithoutStalling(incomingScans, known, organisation) {
  const steps = stepsToDecide(
    incomingScans.flatMap(({ service, formerServices }) => [service, ...formerServices]),
    [...incomingScans.map(({ upload }) => upload), ...known.stored, ...known.earlierScans],
    incomingScans.map(({ row }) => row),
  );
  return run(takeInScans, [incomingScans, known, organisation], { orgId: organisation.id, steps });
}

/** As if every pattern ran once for each scan, on the longest text that any could read. */
function stepsToDecide(services, scans, rows) {
  const steps = sumOf([...new Set(services)].flatMap(patternsOf), stepsOf);
  if (steps === 0) return 0;
  const cells = rows.flatMap((row) => Object.values(row?.columns ?? {}));
  const texts = [...scans.flatMap(textsOf), ...cells];
  const longest = texts.reduce((most, text) => Math.max(most, String(text).length), 0);
  return steps * scans.length * longest;
}

function patternsOf({ maskPattern, checks, questions }) {
  const conditions = [...checks, ...questions].flatMap(({ when }) => when);
  return [
    maskPattern,
    ...questions.map(({ validateRegex }) => validateRegex),
    ...conditions.filter(({ op }) => op === 'matches').map(({ value }) => String(value)),
  ].filter(Boolean);
}

function textsOf({ value, station, gs1, details, answers }) {
  const answered = answers.map((answer) => answer.mediaPath ?? answer.value);
  return [
    value,
    station,
    ...Object.values(gs1 ?? {}),
    ...Object.values(details ?? {}),
    ...answered,
  ];
}

function sumOf(items, numberOf) {
  return items.reduce((sum, item) => sum + numberOf(item), 0);
}
