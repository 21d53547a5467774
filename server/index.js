import { readConfig } from './config.js';
import { openServer } from './openServer.js';

try {
  const config = readConfig(process.env);
  const app = await openServer(config, { now: () => new Date() });
  await app.listen({ port: config.PORT, host: config.HOST });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
} catch (error) {
  console.error(`Scanstead cannot start.\n${error.message || error.code}`);
  process.exit(1);
}
