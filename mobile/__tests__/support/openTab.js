import { act } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin, serviceWithRows } from '../../../test/support/callers.js';
import { saveReads } from '../../scanning/saveReads.js';
import { letTimePass, renderApp, testPhone } from './renderApp.js';

/** Shows `path` to an administrator whose one service lists A100. */
export async function openTab(path, serviceFields) {
  const server = createFakeServer();
  const admin = await newAdmin(server);
  const service = await serviceWithRows(admin, ['A100'], serviceFields);
  const phone = await testPhone(server, admin);
  const app = await renderApp(phone, path);

  /** Saves codes, each a value or a read with an optional `place`, and returns the first scan. */
  async function scan(...codes) {
    const reads = codes.map((code) => ({
      captureType: 'camera',
      ...(typeof code === 'string' ? { value: code } : code),
    }));
    const capture = { service, mode: 'single', place: reads[0].place };
    const [outcome] = await act(() => saveReads(phone, capture, reads));
    await letTimePass(0);
    return outcome.scan;
  }

  async function setConnected(connected) {
    await act(() => phone.device.network.setConnected(connected));
    await letTimePass(0);
  }

  return { app, server, admin, service, phone, scan, setConnected };
}
