import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorSchema } from '@scanstead/core/schemas/common.js';
import {
  runPostbackSchema,
  scanPostbackSchema,
  testPostbackSchema,
} from '@scanstead/core/schemas/postback.js';
import { z } from 'zod';
import { ANYONE } from '../auth/authenticate.js';
import { capitalised, toJsonSchema } from './namedSchemas.js';

const POSTBACKS = [
  { id: 'scanPostback', summary: 'A scan is stored or changes', body: scanPostbackSchema },
  { id: 'runPostback', summary: 'A run is completed or changes', body: runPostbackSchema },
  { id: 'testPostback', summary: 'An administrator sends a test', body: testPostbackSchema },
];
const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

/** Serves the OpenAPI description of the routes registered after it: /docs and /docs/json. */
export function registerReference(app) {
  const schemas = {};
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Scanstead API',
        version: '1.1.0',
        description: "Make an API key on the console's Developer page, then choose Authorize.",
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({ url, schema: describeRoute(route, schemas) }),
    transformObject: ({ openapiObject }) => ({
      ...openapiObject,
      webhooks: Object.fromEntries(
        POSTBACKS.map((one) => [one.id, describePostback(one, schemas)]),
      ),
      components: { ...openapiObject.components, schemas },
    }),
  });
  app.register(swaggerUi, {
    routePrefix: '/docs',
    uiConfig: { layout: 'BaseLayout' },
    theme: { title: 'Scanstead API' },
  });
}

/** A route that reads its own body, such as a file, describes it as `rawBody`. */
function describeRoute(route, schemas) {
  const { rawBody, body = rawBody, params, querystring, response, ...words } = route.schema ?? {};
  if (words.hide) return words;

  const asRequest = (schema) => toJsonSchema(schema, 'input', schemas);
  const asReply = (schema) => toJsonSchema(schema, 'output', schemas);
  // Each field becomes a parameter of its own, so their object goes unnamed.
  const asParameters = ({ shape }) => asRequest(z.object(shape));
  return {
    operationId: operationIdOf(route),
    ...words,
    security: route.config?.access === ANYONE.access ? [] : [{ bearer: [] }],
    params: params && asParameters(params),
    querystring: querystring && asParameters(querystring),
    body: body && asRequest(body),
    response: {
      200: { description: 'Success', ...asReply(response?.[200] ?? z.object({})) },
      default: {
        description: 'A refusal or a failure',
        content: { 'application/json': { schema: asReply(errorSchema) } },
      },
    },
  };
}

/** `GET /scans` is getScans, `GET /scans/:id` is getScan, and `POST /scans/:id/void` is postScanVoid. */
function operationIdOf({ method, url }) {
  const words = url.replace(/s?\/:\w+/g, '').split(/\W+/);
  return method.toLowerCase() + words.map(capitalised).join('');
}

function describePostback({ id, summary, body }, schemas) {
  const header = (name) => ({ name, in: 'header', required: true, schema: { type: 'string' } });
  const content = { 'application/json': { schema: toJsonSchema(body, 'output', schemas) } };
  return {
    post: {
      operationId: id,
      tags: ['Postbacks'],
      summary,
      security: [],
      parameters: SIGNATURE_HEADERS.map(header),
      requestBody: { required: true, content },
      responses: { '2XX': { description: 'Taken. After any other answer it is sent again.' } },
    },
  };
}
