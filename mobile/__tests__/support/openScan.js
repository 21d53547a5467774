import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin, newService, serviceWithRows } from '../../../test/support/callers.js';
import { letTimePass, renderApp, testPhone } from './renderApp.js';

/**
 * Opens Scan on a new service with these fields, checked against `rows` if given. `arrange` runs
 * just before, and `parts` replace those of the test device.
 */
export async function openScan({ rows, plan, parts, arrange, ...fields } = {}) {
  const server = createFakeServer();
  const admin = await newAdmin(server, { plan });
  const service = await (rows ? serviceWithRows(admin, rows, fields) : newService(admin, fields));
  const phone = await testPhone(server, admin, parts);
  await arrange?.({ admin, service, phone });
  const app = await renderApp(phone, `/scan/${service.id}`);

  /** The scans on the server, once the phone has sent what it can. */
  async function stored() {
    await letTimePass(0);
    return server.data.scans;
  }
  const storedValues = async () => (await stored()).map(({ value }) => value);
  return { app, admin, service, phone, device: phone.device, stored, storedValues };
}

export function findCard(word) {
  return screen.findByRole('heading', { name: word });
}
