import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { MINUTE_MS } from '@scanstead/core/common/days.js';
import { KB } from '@scanstead/core/common/limits.js';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { api } from './api.js';
import { notFound, replyWithError } from './errors.js';
import { loggerOptions } from './logging.js';
import { consoleSite } from './site/console.js';
import { privacyPolicy } from './site/privacyPolicy.js';
import { registerReference } from './site/reference.js';

/** For addresses outside the API, whose own limits are in bodies.js. */
const MAX_BODY_BYTES = KB;
/** Long enough for the largest import over a phone's network. */
const LONGEST_UPLOAD_MS = 10 * MINUTE_MS;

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
 * @param {object} parts.pool and the other pools of `openPools`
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
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: LONGEST_UPLOAD_MS,
    trustProxy: TRUST_PROXY,
  });

  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas document the API and are what clients check against. Queries name their columns.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  app.register(helmet, { contentSecurityPolicy: { directives: CONTENT_POLICY } });
  app.register(compress, COMPRESSION);
  for (const plugin of parts.plugins ?? []) app.register(plugin, parts);
  registerReference(app);
  app.register(api, parts);
  app.register(consoleSite, parts);
  app.register(privacyPolicy, parts);
  return app;
}
