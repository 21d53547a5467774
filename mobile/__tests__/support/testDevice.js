import { memoryDevice } from '../../../test/support/memoryDevice.js';
import { networkError } from '../../../test/support/phone.js';
import { accountParts } from './accountParts.js';
import { answerParts } from './answerParts.js';
import { captureParts } from './captureParts.js';
import { fileParts } from './fileParts.js';

/** Device parts that a test can drive, talking to the fake API. */
export function testDevice(server, parts) {
  const network = testNetwork();
  return memoryDevice({
    serverUrl: server.url,
    adapter: (request) =>
      network.connected ? server.adapter(request) : Promise.reject(networkError()),
    network,
    ...accountParts(),
    ...answerParts(),
    ...captureParts(),
    ...fileParts(),
    ...parts,
  });
}

function testNetwork() {
  const listeners = new Set();
  return {
    connected: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(this.connected);
      return () => listeners.delete(listener);
    },
    setConnected(connected) {
      this.connected = connected;
      return Promise.all([...listeners].map((listener) => listener(connected)));
    },
  };
}
