// npm run dev: the server, the console, Metro for a phone, and the phone app in a browser.
import concurrently from 'concurrently';
import { ADDRESSES, PORTS } from './addresses.js';
import { createDatabaseIfMissing, devDatabaseUrl } from './database/postgres.js';
import { QUIET_EXPO } from './tools/expo.js';

const COMMANDS = [
  { name: 'server', command: 'node --watch --watch-preserve-output dev/server.js' },
  { name: 'console', command: 'vite build --watch --logLevel warn', cwd: 'web' },
  {
    name: 'phone',
    command: `expo start --dev-client --port ${PORTS.metro}`,
    cwd: 'mobile',
    env: { ...QUIET_EXPO, APP_VARIANT: 'development', SERVER_URL: ADDRESSES.serverFromPhone },
  },
  {
    name: 'preview',
    command: `expo start --web --localhost --port ${PORTS.preview}`,
    cwd: 'dev/phone',
    env: { ...QUIET_EXPO, EXPO_PUBLIC_SERVER_URL: ADDRESSES.server },
  },
];

try {
  await createDatabaseIfMissing(devDatabaseUrl());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const { result } = concurrently(COMMANDS, { killOthersOn: ['failure'], prefixColors: 'auto' });
await result.catch(() => process.exit(1));
