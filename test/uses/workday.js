import { cardFor } from '@scanstead/core/cards.js';
import { instantOn, sinceMidnight } from '@scanstead/core/days.js';
import { spellTypedRead } from '@scanstead/core/reads.js';
import { answerScans } from '../../mobile/scanning/changeScans.js';
import { createProgressReader } from '../../mobile/scanning/progress.js';
import {
  closeRun,
  contentsOfRun,
  findOpenRun,
  saveInRun,
  startRun,
} from '../../mobile/scanning/runs.js';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { newAdmin, newOperator } from '../support/callers.js';
import { PICTURE as JPEG } from '../support/dataFlow.js';
import { phoneFor } from '../support/phone.js';
import { serverForTests } from '../support/server.js';

const TIME_ZONE = 'Europe/Berlin';

export const CONNECTIONS = ['online', 'offline'];
/** Stands for a photo or signature among answers. */
export const PICTURE = Symbol('picture');

let now;

/** "07-10 18:00" in Berlin in 2027, as an instant. */
export function instant(moment, seconds = 0) {
  const [day, time] = moment.split(' ');
  return instantOn(`2027-${day}`, sinceMidnight(time) + seconds * 1000, TIME_ZONE);
}

/** Sets the clock of the server and of every phone. */
export function at(moment, seconds) {
  now = Date.parse(instant(moment, seconds));
}

export function serverWithClock(settings) {
  at('01-01 12:00');
  return serverForTests({ settings, world: { now: () => new Date(now) } });
}

export function row(value, response, columns, status) {
  return { value, response, columns, status };
}

/**
 * A new organisation that has set up this use. With the connection `offline`, its phones are cut off
 * for each scan and sync in between.
 */
export async function setUpUse(server, { rows = [], connection = 'online', ...choice }) {
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', choice);
  const saveRows = (values) => admin.post(`/databases/${service.databaseId}/values`, { values });
  await saveRows(rows);

  async function phoneAt(station, username) {
    const caller = username ? await newOperator(server, admin, [service], username) : admin;
    return atWork(await phoneFor(server, caller, { station, now: () => now }), service, connection);
  }

  /** The report, with its `figures` by id and its table's cells as `rows`. */
  async function report(params) {
    const reply = await admin.get(`/services/${service.id}/report`, { params });
    const figures = Object.fromEntries(reply.figures.map(({ id, value }) => [id, value]));
    return { ...reply, figures, rows: reply.table.rows.map(({ cells }) => cells) };
  }

  function addMissedScan(value, moment, input) {
    const scan = { serviceId: service.id, value, scannedAt: instant(moment), input };
    return admin.post('/scans/missed', { ...scan, note: 'Forgot to scan' });
  }

  const card = (scan, lines) => cardFor(service, scan, { timeZone: TIME_ZONE, lines });
  return { admin, service, saveRows, phoneAt, report, addMissedScan, card };
}

function atWork(handset, service, connection) {
  const openRun = () => findOpenRun(handset.phone, service);

  async function act(work) {
    await handset.sync();
    if (connection === 'offline') await handset.goOffline();
    const outcome = await work(handset.phone, await openRun());
    await handset.goOnline();
    return outcome;
  }

  async function read(values, { input, place } = {}) {
    const run = await openRun();
    const capture = { service, mode: 'single', place, input };
    const reads = values.map((value) => ({ ...spellTypedRead(value), captureType: 'keyboard' }));
    const saving = run
      ? saveInRun(handset.phone, run, capture, reads)
      : saveReads(handset.phone, capture, reads);
    return (await saving).map(({ scan }) => scan);
  }

  function asAnswers(values) {
    return Object.entries(values).map(([questionId, value]) => {
      if (value !== PICTURE) return { questionId, value };
      const mediaPath = `${handset.device.newId()}.jpg`;
      const file = new File([JPEG], mediaPath, { type: 'image/jpeg' });
      handset.device.mediaFiles.files.set(mediaPath, file);
      return { questionId, value: '', mediaPath };
    });
  }

  return {
    handset,
    act,
    read,
    scan: async (value, capture) => (await act(() => read([value], capture)))[0],
    scanBatch: (values) => act(() => read(values)),
    answer: ({ id }, values) =>
      act((phone) => answerScans(phone, [id], service.questions, asAnswers(values))),
    startRun: (values) => act((phone) => startRun(phone, service, asAnswers(values))),
    closeRun: (values = {}) => act((phone, run) => closeRun(phone, run, asAnswers(values))),
    runSummary: async () => contentsOfRun(handset.phone, service, await openRun()),
    progress: async () => createProgressReader(handset.phone)(service, await openRun()),
  };
}
