import compress from '@fastify/compress';
import Fastify from 'fastify';
import helmet from 'helmet';
import { api } from './api.js';
import { notFound, parseOrRefuse, replyWithError } from './errors.js';
import { loggerOptions } from './logging.js';
import { consoleSite } from './site/console.js';
import { registerReference } from './site/reference.js';

const MAX_JSON_BYTES = 16 * 1024 * 1024;

/** Pages load nothing from elsewhere but a brand's logo. TLS, if any, ends at a proxy. */
const CONTENT_POLICY = {
  fontSrc: ["'self'", 'data:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'https:'],
  upgradeInsecureRequests: null,
};
/** A live scan's reply stays below the threshold, and the lightest level costs the least time. */
const COMPRESSION = {
  encodings: ['gzip'],
  threshold: 4096,
  zlibOptions: { level: 1 },
  globalDecompression: false,
};

/**
 * @param {object} parts
 * @param {object} parts.config from `readConfig`
 * @param {import('pg').Pool} parts.pool
 * @param {import('pg').Pool} parts.bulkPool for imports, exports, searches and reports
 * @param {() => Date} parts.now
 * @param {Function} parts.callCustomer from `createCustomerCaller`
 * @param {object} parts.mediaLinks from `createMediaLinks`
 * @param {{ write: Function }} [parts.logStream] by default the standard output
 * @param {string} [parts.consoleFolder] by default web/dist
 * @param {Function[]} [parts.plugins] Fastify plugins that the entry point adds ahead of the API
 */
export function createApp(parts) {
  const { LOG_LEVEL, TRUST_PROXY } = parts.config;
  const app = Fastify({
    logger: loggerOptions(LOG_LEVEL, parts.logStream),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
  });

  app.setValidatorCompiler(({ schema }) => (input) => ({ value: parseOrRefuse(schema, input) }));
  // Reply schemas document the API and are what clients check against. Queries name their columns.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  const setSafetyHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } });
  app.addHook('onRequest', (request, reply, done) =>
    setSafetyHeaders(request.raw, reply.raw, done),
  );
  app.register(compress, COMPRESSION);
  for (const plugin of parts.plugins ?? []) app.register(plugin, parts);
  registerReference(app);
  app.register(api, parts);
  app.register(consoleSite, parts);
  return app;
}
