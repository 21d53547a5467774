import { join } from 'node:path';
import { expect, test } from 'vitest';
import { send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const consoleFolder = join(import.meta.dirname, 'builtConsole');
const server = serverForTests({ externals: { consoleFolder } });

test.each(['/', '/console', '/console/scans/123?flag=conflict'])(
  '%s opens the console',
  async (path) => {
    const reply = await send(server, null, path);

    expect(await reply.text()).toContain('<title>Scanstead</title>');
    expect(reply.headers.get('content-security-policy')).toContain("script-src 'self';");
  },
);

test.each([
  ['console.css', 200],
  ['gone.css', 404],
])("the console's asset %s gives %i", async (name, status) => {
  expect((await send(server, null, `/console/assets/${name}`)).status).toBe(status);
});

test('the OpenAPI description has the rules of the schemas', async () => {
  const { paths, components } = await (await send(server, null, '/docs/json')).json();

  const { schema } = paths['/scans'].post.requestBody.content['application/json'];
  expect(schema.properties.scans.maxItems).toBe(200);
  expect(components.schemas.ScanUploadInput.required).toEqual([
    'id',
    'serviceId',
    'value',
    'captureType',
    'scannedAt',
  ]);
});

test('a long reply is compressed', async () => {
  expect((await send(server, null, '/docs/json')).headers.get('content-encoding')).toBe('gzip');
});
