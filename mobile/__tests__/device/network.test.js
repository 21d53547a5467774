import { createApi } from '@scanstead/client/api.js';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { networkError } from '../../../test/support/phone.js';

jest.useFakeTimers();

const WIFI = { type: 'wifi', isConnected: true, details: {} };
const AIRPLANE_MODE = { type: 'none', isConnected: false, details: null };

NativeModules.RNCNetInfo.getCurrentState = async () => WIFI;
NativeModules.RNCNetInfo.configure = () => {};
const { network } = require('../../device/network.js');

function reportsAfter(...states) {
  const reports = [];
  const stop = network.subscribe((connected) => reports.push(connected));
  for (const state of states) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  stop();
  return reports.slice(-states.length);
}

test('losing and regaining the network are reported', () => {
  expect(reportsAfter(AIRPLANE_MODE, WIFI)).toEqual([false, true]);
});

test("nobody else's server is asked whether the network works", () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  reportsAfter(WIFI);

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [1_499, 'unreachable'],
  [1_500, 'timed_out'],
])('a plain network error after %i of 1,500 ms counts as %s', async (elapsedMs, code) => {
  async function adapter() {
    jest.advanceTimersByTime(elapsedMs);
    throw networkError();
  }
  const api = createApi({ adapter, getToken: () => null });

  await expect(api.get('/services', { timeout: 1_500 })).rejects.toMatchObject({ code });
});
