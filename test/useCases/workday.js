import { spellTypedRead } from '@scanstead/core/barcodes/reads.js';
import { instantOn, sinceMidnight } from '@scanstead/core/common/days.js';
import { cardFor } from '@scanstead/core/useCases/cards.js';
import { answerScans, undoScan } from '../../mobile/scanning/changeScans.js';
import { createProgressReader } from '../../mobile/scanning/progress.js';
import {
  cancelRun,
  closeRun,
  contentsOfRun,
  correctLine,
  findOpenRun,
  removeLine,
  saveInRun,
  startRun,
} from '../../mobile/scanning/runs.js';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { newAdmin, newOperator } from '../support/callers.js';
import { importCsv, PICTURE as JPEG } from '../support/dataFlow.js';
import { phoneFor } from '../support/phone.js';
import { serverForTests } from '../support/server.js';

const TIME_ZONE = 'Europe/Berlin';
const DATES_OF_EDITS = [
  ['database_values', 'added_at'],
  ['database_values', 'refused_since'],
  ['database_values', 'cells_changed_at'],
  ['former_services', 'replaced_at'],
];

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
  return serverForTests({ settings, externals: { now: () => new Date(now) } });
}

/** PostgreSQL dates edits by its own clock. This wraps `edit`, and gives its dates the test's time. */
export function onTestClock({ db }, edit) {
  return async (...given) => {
    const { rows } = await db.query('select now() as began');
    const reply = await edit(...given);
    for (const [table, column] of DATES_OF_EDITS) {
      const change = `update ${table} set ${column} = $1 where ${column} between $2 and now()`;
      await db.query(change, [new Date(now), rows[0].began]);
    }
    return reply;
  };
}

export function row(value, response, columns, status) {
  return { value, response, columns, status };
}

/**
 * A new organisation that has set up this use case `on` that day. With the connection `offline`, its
 * phones are cut off for each scan and sync in between.
 */
export async function setUpUseCase(
  server,
  { rows = [], connection = 'online', on = '01-01', ...choice },
) {
  at(`${on} 12:00`);
  const admin = await newAdmin(server);
  const service = await admin.post('/services/from-use', choice);
  const saveRows = onTestClock(server, (values) =>
    admin.post(`/databases/${service.databaseId}/values`, { values }),
  );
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

  const changeService = onTestClock(server, (fields) =>
    admin.patch(`/services/${service.id}`, fields),
  );
  const card = (scan, lines) => cardFor(service, scan, { timeZone: TIME_ZONE, lines });
  return {
    admin,
    service,
    saveRows,
    phoneAt,
    report,
    addMissedScan,
    card,
    importFile: onTestClock(server, (file, params) =>
      importCsv(admin, service.databaseId, file, params),
    ),
    changeService,
    changeSettings: (settings) => changeService({ settings }),
    voidScan: ({ id }) => admin.post(`/scans/${id}/void`, { reason: 'A mistake' }),
    cancelRun: ({ id }) => admin.post(`/runs/${id}/cancel`, { reason: 'A mistake' }),
  };
}

function atWork(handset, { id: serviceId }, connection) {
  const ownService = () =>
    handset.phone.account.getState().services.find(({ id }) => id === serviceId);
  const openRun = () => findOpenRun(handset.phone, ownService());
  const readProgress = createProgressReader(handset.phone);
  const progress = async () => readProgress(ownService(), await openRun());
  const runSummary = async () => contentsOfRun(handset.phone, ownService(), await openRun());
  const lineOf = async (code) => (await runSummary()).lines.find((line) => line.code === code);

  async function act(work) {
    await handset.sync();
    if (connection === 'offline') await handset.goOffline();
    const outcome = await work(handset.phone, await openRun());
    await handset.goOnline();
    return outcome;
  }

  async function read(values, { input, place } = {}) {
    const run = await openRun();
    const capture = {
      service: ownService(),
      mode: 'single',
      place,
      input: { ...(await progress())?.input, ...input },
    };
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

  const worker = {
    handset,
    read,
    runSummary,
    scan: async (value, capture) => (await act(() => read([value], capture)))[0],
    scanBatch: (values) => act(() => read(values)),
    answer: ({ id }, values) =>
      act((phone) => answerScans(phone, [id], ownService().questions, asAnswers(values))),
    undo: ({ id }) => act((phone) => undoScan(phone, id)),
    progress: () => act(progress),
    startRun: (values) => act((phone) => startRun(phone, ownService(), asAnswers(values))),
    closeRun: (values = {}) => act((phone, run) => closeRun(phone, run, asAnswers(values))),
    cancelRun: () => act(cancelRun),
    removeLine: (code) => act(async (phone, run) => removeLine(phone, run, await lineOf(code))),
    correctLine: (code, units) =>
      act(async (phone, run) =>
        correctLine(phone, { service: ownService(), run, line: await lineOf(code) }, units),
      ),

    scanAt(moment, value, capture) {
      at(moment);
      return worker.scan(value, capture);
    },

    /** A whole run. Each of `scans` is a value, or `[value, quantity]`. */
    async runAt(moment, start, scans, end) {
      at(moment);
      await worker.startRun(start);
      for (const [value, quantity] of scans.map((scan) => [scan].flat())) {
        await worker.scan(value, quantity && { input: { quantity } });
      }
      return worker.closeRun(end);
    },
  };
  return worker;
}
