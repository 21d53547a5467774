import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorSchema } from '@scanstead/core/schemas/common.js';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ANYONE } from '../auth/authenticate.js';

/** Serves the OpenAPI description of the routes registered after it: /docs and /docs/json. */
export function registerReference(app) {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Scanstead API',
        version: '1.0.0',
        description: "Make an API key on the console's Developer page, then choose Authorize.",
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.register(swaggerUi, {
    routePrefix: '/docs',
    uiConfig: { layout: 'BaseLayout' },
    theme: { title: 'Scanstead API' },
  });
}

/** A route that reads its own body, such as a file, describes it as `rawBody`. */
function describeRoute({ schema: { rawBody, ...schema } = {}, ...context }) {
  const isOpen = context.route.config?.access === ANYONE.access;
  return jsonSchemaTransform({
    ...context,
    schema: {
      body: rawBody,
      ...schema,
      security: isOpen ? [] : [{ bearer: [] }],
      response: { 200: z.object({}), ...schema.response, '4xx': errorSchema },
    },
  });
}
