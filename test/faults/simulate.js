import { undoScan } from '../../mobile/scanning/changeScans.js';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { connectionChanged, syncNow } from '../../mobile/sync/triggers.js';
import { newAdmin, newOperator, serviceWithRows } from '../support/callers.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startServer } from '../support/startServer.js';
import { scansOnServer } from '../support/stored.js';
import { audit } from './audit.js';
import { unluckyPhone } from './unluckyPhone.js';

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
};
const RECENT_CODES = 4;
const SCANS_WHILE_SERVER_IS_DOWN = 30;

/**
 * An evening at six gates on which everything goes wrong. The seed fixes each phone's choices; how
 * the phones interleave is up to the machine.
 */
export async function simulate({ scans, seed, serverRestarts }) {
  const setup = await startServer();
  let server = await startServerProcess(setup.databaseUrl);
  const misfortunes = {};
  const count = (name) => (misfortunes[name] = (misfortunes[name] ?? 0) + 1);

  try {
    const tickets = Math.round(scans * TICKETS_PER_SCAN);
    const { admin, service } = await eventWith(setup, tickets);
    const gates = [];
    for (let index = 0; index < PHONES; index += 1) {
      const { session } = await newOperator(setup, admin, [service]);
      const random = seededRandom(`${seed} ${index}`);
      gates.push({
        random,
        ...(await unluckyPhone({ serverUrl: server.url, session, random, count })),
      });
    }

    const evening = { service, codes: tickets * CODES_PER_TICKET, recent: [], shown: new Map() };
    const workUntil = (total) => gates.map((gate) => work(gate, evening, total));
    for (let restart = 1; restart <= serverRestarts; restart += 1) {
      const crashAt = (scans * restart) / (serverRestarts + 1);
      const working = workUntil(crashAt);
      // The other gates still have requests under way.
      await Promise.race(working);
      await server.kill();
      await Promise.all(working);
      await Promise.all(workUntil(crashAt + SCANS_WHILE_SERVER_IS_DOWN));
      server = await startServerProcess(setup.databaseUrl, { PORT: server.port });
      count('server restarts');
    }
    await Promise.all(workUntil(scans));
    await Promise.all(gates.map((gate) => gate.recover()));

    const onPhones = await Promise.all(
      gates.map(({ db }) => db.getAllAsync('select id, sync_state from scans')),
    );
    const onServer = await scansOnServer(setup, service);
    return { misfortunes, ...audit({ shown: evening.shown, onPhones: onPhones.flat(), onServer }) };
  } finally {
    await server.kill();
    await setup.stop();
  }
}

async function eventWith(server, tickets) {
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, []);
  const file = ['value', ...Array.from({ length: tickets }, (_, index) => `T${index}`)].join('\n');
  await admin.post(`/databases/${service.databaseId}/import`, file, {
    headers: { 'content-type': 'text/csv' },
    timeout: 0,
  });
  return { admin, service };
}

async function work({ random, withApp }, evening, total) {
  const { service, shown } = evening;
  while (shown.size < total) {
    const read = { value: nextCode(random, evening), captureType: 'camera' };
    const outcomes = await withApp((phone) =>
      saveReads(phone, { service, mode: 'single' }, [read]),
    );
    const scan = outcomes?.[0].scan;
    if (scan) shown.set(scan.id, { result: scan.result, undone: false });

    if (scan && random.happens(CHANCES.undo)) {
      shown.get(scan.id).undone = Boolean(await withApp((phone) => undoScan(phone, scan.id)));
    }
    if (random.happens(CHANCES.sync)) {
      await withApp((phone) => phone.status.getState().connected && syncNow(phone));
    }
    if (random.happens(CHANCES.connectionChange)) {
      await withApp((phone) => connectionChanged(phone, random.happens(CHANCES.connected)));
    }
  }
}

function nextCode(random, { codes, recent }) {
  if (recent.length > 0 && random.happens(CHANCES.recentCode)) {
    return random.pick(recent.slice(-RECENT_CODES));
  }
  recent.push(`T${random.below(codes)}`);
  return recent.at(-1);
}
