import { DAY_MS, HOUR_MS } from '@scanstead/core/common/days.js';
import axios from 'axios';
import { openPhone } from '../../mobile/state/openPhone.js';
import { startSession } from '../../mobile/state/session.js';
import { SCAN_COLUMNS, scanFromRow } from '../../mobile/storage/scans.js';
import { syncNow } from '../../mobile/sync/triggers.js';
import { memoryDevice } from '../support/memoryDevice.js';
import { dropped, portalPage, replyLost, serverError } from '../support/networks.js';
import { timeoutError } from '../support/phone.js';

const FAULT_CHANCE = 0.15;
const KILL_CHANCE_PER_STEP = 0.002;
const LATE_DELIVERY_CHANCE = 0.2;
/** Right, slow, a day ahead, a year back, and reset to 1970. */
const CLOCK_ERRORS_MS = [0, -2 * HOUR_MS, DAY_MS, -365 * DAY_MS, -Date.now()];
const never = () => new Promise(() => {});

/**
 * A phone with the app's real scanning, storage and sync code, on a bad network. Its app may be killed
 * before or after any request or SQLite call. `count(name)` is told of each misfortune.
 */
export async function unluckyPhone({ serverUrl, session, random, count }) {
  let clockError = 0;
  const device = await memoryDevice({ serverUrl, now: () => Date.now() + clockError });
  const db = await device.openDatabase();
  const send = axios.getAdapter('http');
  const lateRequests = [];
  let hasBadLuck = false;
  let app;

  const faults = {
    'dropped requests': dropped,
    'lost replies': replyLost,
    '5xx replies': serverError(503),
    'portal pages': portalPage(200),
    'late requests': async (request) => {
      lateRequests.push(request);
      throw timeoutError();
    },
  };

  async function badNetwork(request) {
    if (random.happens(LATE_DELIVERY_CHANCE)) await deliver(lateRequests.splice(0, 1));
    if (!hasBadLuck || !random.happens(FAULT_CHANCE)) return send(request);
    const fault = random.pick(Object.keys(faults));
    count(fault);
    return faults[fault](request, send);
  }

  const deliver = (requests) => Promise.allSettled(requests.map((request) => send(request)));

  /** A killed app's code never runs again, so whatever it was waiting for never comes. */
  function launch() {
    const launched = { isDead: false };
    let die;
    launched.death = new Promise((resolve) => (die = resolve));

    async function survive() {
      if (!launched.isDead && hasBadLuck && random.happens(KILL_CHANCE_PER_STEP)) {
        launched.isDead = true;
        count('app restarts');
        die();
      }
      if (launched.isDead) await never();
    }

    const mortal =
      (step) =>
      async (...given) => {
        await survive();
        return step(...given).finally(survive);
      };
    const mortalDb = { ...db, getAllAsync: mortal(db.getAllAsync), runAsync: mortal(db.runAsync) };
    launched.opening = openPhone({
      ...device,
      adapter: mortal(badNetwork),
      openDatabase: async () => mortalDb,
    });
    return launched;
  }

  /** Runs `work(phone)`, starting the app first if need be. Gives undefined if the app is killed. */
  function withApp(work) {
    if (!app || app.isDead) app = launch();
    return Promise.race([app.opening.then(work), app.death]);
  }

  await withApp((phone) => startSession(phone, session));
  await withApp(syncNow);
  hasBadLuck = true;

  return {
    withApp,

    changeClock() {
      clockError = random.pick(CLOCK_ERRORS_MS);
      count('changed clocks');
    },

    /** Ends the bad luck, sends everything, and only then lets the last late requests arrive. */
    async recover() {
      hasBadLuck = false;
      await withApp(syncNow);
      await deliver(lateRequests);
    },

    async scansAfterSync() {
      await withApp(syncNow);
      return (await db.getAllAsync(`select ${SCAN_COLUMNS} from scans`)).map(scanFromRow);
    },
  };
}
