import axios, { AxiosError } from 'axios';
import { saveReads } from '../../mobile/scanning/saveReads.js';
import { openPhone } from '../../mobile/state/openPhone.js';
import { startSession } from '../../mobile/state/session.js';
import { SCAN_COLUMNS, scanFromRow } from '../../mobile/storage/scans.js';
import { connectionChanged, syncNow } from '../../mobile/sync/triggers.js';
import { memoryDevice } from './memoryDevice.js';

export const networkError = () => new AxiosError('Network Error', 'ERR_NETWORK');
export const timeoutError = () => new AxiosError('timeout exceeded', 'ECONNABORTED');

const workingNetwork = (request, send) => send(request);

/**
 * The app's real scanning, storage and sync code without its screens, signed in as `caller` and
 * synced. Set `network` to `(request, send) => reply` to tamper with its requests.
 */
export async function phoneFor(
  server,
  caller,
  { station = '', network = workingNetwork, ...parts } = {},
) {
  const send = server.adapter ?? axios.getAdapter('http');
  const adapter = async (request) => handset.network(request, send);
  const device = await memoryDevice({ serverUrl: server.url, adapter, ...parts });

  const handset = {
    device,
    network,
    phone: await openPhone(device),
    sync: () => syncNow(handset.phone),
    status: () => handset.phone.status.getState(),

    async signIn({ session }) {
      await startSession(handset.phone, session);
      await handset.sync();
    },

    /** Opens the same storage afresh, as after the app was killed. */
    async restart() {
      const { connected } = handset.status();
      handset.phone = await openPhone({ ...device });
      handset.phone.status.setState({ connected });
    },

    goOffline() {
      handset.network = () => Promise.reject(networkError());
      return connectionChanged(handset.phone, false);
    },

    goOnline() {
      handset.network = workingNetwork;
      return connectionChanged(handset.phone, true);
    },

    /** The outcomes of reading these values at once, with the phone's own copy of the service. */
    read({ id }, values, capture) {
      const service = handset.phone.account.getState().services.find((known) => known.id === id);
      const reads = values.map((value) => ({ value, captureType: 'camera' }));
      return saveReads(handset.phone, { service, mode: 'single', ...capture }, reads);
    },

    scan: async (service, value, capture) =>
      (await handset.read(service, [value], capture))[0].scan,

    async storedScans() {
      const rows = await handset.phone.db.getAllAsync(
        `select ${SCAN_COLUMNS} from scans order by seq`,
      );
      return rows.map(scanFromRow);
    },
  };

  await handset.phone.preferences.setState({ station });
  await handset.signIn(caller);
  return handset;
}
