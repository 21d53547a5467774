import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { api } from './api.js';
import { notFound, parseOrRefuse, replyWithError } from './errors.js';

const MAX_JSON_BYTES = 16 * 1024 * 1024;

/**
 * @param {object} parts
 * @param {object} parts.config from `readConfig`
 * @param {import('pg').Pool} parts.pool
 * @param {() => Date} parts.now
 * @param {Function} parts.callCustomer from `createCustomerCaller`
 * @param {Function[]} [parts.plugins] Fastify plugins that the entry point adds ahead of the API
 */
export function createApp(parts) {
  const { LOG_LEVEL, TRUST_PROXY } = parts.config;
  const app = Fastify({
    logger: { level: LOG_LEVEL },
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

  app.register(helmet);
  for (const plugin of parts.plugins ?? []) app.register(plugin, parts);
  app.register(api, parts);
  return app;
}
