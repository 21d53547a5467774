import cors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

/** Lets the phone's browser preview, which has another origin, call the API. A real phone needs no leave. */
export const allowPreview = fastifyPlugin(async (app) => {
  await app.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
  app.addHook('onSend', async (request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
});
