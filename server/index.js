import { readConfig } from './config.js';
import { openServer } from './openServer.js';
import { realExternals } from './realExternals.js';

try {
  const config = readConfig(process.env);
  const app = await openServer(config, realExternals(config));
  await app.listen({ port: config.PORT, host: config.HOST });
  // Under npm a signal can arrive twice, and the second must not cut the shutdown short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.close());
} catch (error) {
  console.error(`Scanstead cannot start.\n${error.message || error.code}`);
  process.exit(1);
}
