import { fork } from 'node:child_process';
import { MINUTE_MS } from '@scanstead/core/common/days.js';
import { MB } from '@scanstead/core/common/limits.js';

const READER = new URL('./workbookProcess.js', import.meta.url);
const READER_OPTIONS = {
  execArgv: ['--max-old-space-size=1536', '--max-semi-space-size=64'],
  // It needs none of our settings, and one from `node --watch` would make it send other messages.
  env: {},
  serialization: 'advanced',
  stdio: 'ignore',
};
const LONGEST_READ_MS = 3 * MINUTE_MS;
const SPARE_FOR_MS = MINUTE_MS;
const LARGEST_SPARE_BYTES = 300 * MB;

/** Each preview sends the file again, and a new process takes half a second to warm up. */
let spare = null;

/** SheetJS reads a whole workbook in one call, which would hold up every scan and fill our heap. */
export async function readInOwnProcess(bytes) {
  const reader = takeSpare() ?? startReader();
  const timer = setTimeout(() => reader.kill(), LONGEST_READ_MS);
  try {
    const reply = await ask(reader, bytes);
    if (!spare && reply.usedBytes < LARGEST_SPARE_BYTES) keepAsSpare(reader);
    return reply;
  } finally {
    clearTimeout(timer);
    if (spare?.reader !== reader) reader.kill();
  }
}

/** It does not keep the server from ending, and ends with it. */
function startReader() {
  const reader = fork(READER, READER_OPTIONS);
  reader.unref();
  reader.channel?.unref();
  return reader;
}

function ask(reader, bytes) {
  return new Promise((resolve, reject) => {
    for (const event of ['exit', 'error']) reader.removeAllListeners(event);
    reader.once('message', resolve);
    reader.once('exit', (code, signal) => {
      resolve({ error: new Error(`The workbook's reader ended with ${signal ?? code}.`) });
    });
    reader.on('error', reject);
    reader.send(bytes);
  });
}

function keepAsSpare(reader) {
  spare = { reader, timer: setTimeout(() => takeSpare()?.kill(), SPARE_FOR_MS).unref() };
}

function takeSpare() {
  const { reader, timer } = spare ?? {};
  spare = null;
  clearTimeout(timer);
  return reader?.connected ? reader : undefined;
}
