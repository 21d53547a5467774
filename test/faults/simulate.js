import { undoScan } from '../../mobile/scanning/changeScans.js';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { connectionChanged, syncNow } from '../../mobile/sync/triggers.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { newAdmin, newOperator, serviceWithRows } from '../support/callers.js';
import { csvOfTickets, importCsv } from '../support/dataFlow.js';
import { scansOnServer } from '../support/stored.js';
import { audit } from './audit.js';
import { busyAdmin } from './busyAdmin.js';
import { unluckyPhone } from './unluckyPhone.js';
import { unluckyServer } from './unluckyServer.js';

const PHONES = 6;
/** Fewer tickets than scans, and a few more codes than tickets, so that repeats and forgeries are common. */
const TICKETS_PER_SCAN = 0.7;
const CODES_PER_TICKET = 1.05;
/** Half the scans are of a code that some gate has just seen, since that is when phones disagree. */
const CHANCES = {
  recentCode: 0.5,
  undo: 0.03,
  sync: 0.25,
  connectionChange: 0.03,
  connected: 0.75,
  clockChange: 0.02,
};
const RECENT_CODES = 4;
const SCANS_WHILE_SERVER_IS_DOWN = 30;

/**
 * An evening at six gates on which everything goes wrong. The seed fixes each phone's choices; how
 * the phones interleave is up to the machine.
 */
export async function simulate({ scans, seed, serverRestarts }) {
  const misfortunes = {};
  const count = (name) => (misfortunes[name] = (misfortunes[name] ?? 0) + 1);
  const server = await unluckyServer(count);

  try {
    const { gates, ...evening } = await prepareEvening(server, { scans, seed, count });
    const workUntil = (total) => gates.map((gate) => work(gate, evening, total));
    for (let restart = 1; restart <= serverRestarts; restart += 1) {
      const crashAt = (scans * restart) / (serverRestarts + 1);
      const working = workUntil(crashAt);
      // The other gates still have requests under way.
      await Promise.race(working);
      await server.crash();
      await Promise.all(working);
      await Promise.all(workUntil(crashAt + SCANS_WHILE_SERVER_IS_DOWN));
      await server.restart();
    }
    await Promise.all(workUntil(scans));
    await Promise.all(gates.map((gate) => gate.recover()));

    const onPhones = (await Promise.all(gates.map((gate) => gate.scansAfterSync()))).flat();
    const onServer = await scansOnServer(server, evening.service);
    return { misfortunes, ...audit({ shown: evening.shown, onPhones, onServer }) };
  } finally {
    await server.stop();
  }
}

async function prepareEvening(server, { scans, seed, count }) {
  const tickets = Math.round(scans * TICKETS_PER_SCAN);
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, []);
  await importCsv(admin, service.databaseId, csvOfTickets(tickets));

  const operators = [];
  const gates = [];
  for (let index = 0; index < PHONES; index += 1) {
    const { session } = await newOperator(server, admin, [service]);
    const random = seededRandom(`${seed} ${index}`);
    const phone = await unluckyPhone({ serverUrl: server.url, session, random, count });
    operators.push(session);
    gates.push({ random, ...phone });
  }
  const letAdminAct = busyAdmin({ admin, service, operators, count });
  const codes = tickets * CODES_PER_TICKET;
  return { gates, service, letAdminAct, codes, recent: [], shown: new Map() };
}

async function work(gate, evening, total) {
  const { random, withApp } = gate;
  while (evening.shown.size < total) {
    await scanNextCode(gate, evening);
    if (random.happens(CHANCES.clockChange)) gate.changeClock();
    if (random.happens(CHANCES.sync)) {
      await withApp((phone) => phone.status.getState().connected && syncNow(phone));
    }
    if (random.happens(CHANCES.connectionChange)) {
      await withApp((phone) => connectionChanged(phone, random.happens(CHANCES.connected)));
    }
  }
}

async function scanNextCode({ random, withApp }, evening) {
  const service = await withApp((phone) => phone.account.getState().services[0]);
  // An operator whose service has gone reconnects, to see whether it is back.
  if (!service) return withApp((phone) => connectionChanged(phone, true));

  const read = { value: nextCode(random, evening), captureType: 'camera' };
  const outcomes = await withApp((phone) => saveReads(phone, { service, mode: 'single' }, [read]));
  const scan = outcomes?.[0].scan;
  if (scan) evening.shown.set(scan.id, { result: scan.result, undone: false });
  if (scan && random.happens(CHANCES.undo)) {
    evening.shown.get(scan.id).undone = Boolean(await withApp((phone) => undoScan(phone, scan.id)));
  }
  await evening.letAdminAct(random, read.value);
}

function nextCode(random, { codes, recent }) {
  if (recent.length > 0 && random.happens(CHANCES.recentCode)) {
    return random.pick(recent.slice(-RECENT_CODES));
  }
  recent.push(`T${random.below(codes)}`);
  return recent.at(-1);
}
