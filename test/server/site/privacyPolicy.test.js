import { describe, expect, test } from 'vitest';
import { send } from '../../support/dataFlow.js';
import { serverForTests } from '../../support/server.js';

const policyOf = async (server) => (await send(server, null, '/privacy')).text();

describe('with a publisher', () => {
  const server = serverForTests({
    settings: { PUBLISHER_NAME: 'Lind & <Co>', PUBLISHER_CONTACT: 'privacy@example.com' },
  });

  test('someone signed out gets the policy as a page', async () => {
    const reply = await send(server, null, '/privacy');

    expect(reply.status).toBe(200);
    expect(reply.headers.get('content-type')).toBe('text/html; charset=utf-8');
  });

  test("the publisher's name stays text", async () => {
    expect(await policyOf(server)).toContain('Lind &amp; &lt;Co&gt;');
  });

  test('the policy says how to reach the publisher', async () => {
    expect(await policyOf(server)).toContain('privacy@example.com');
  });
});

describe('with no publisher', () => {
  const server = serverForTests();

  test('the policy says that the name has not been set', async () => {
    expect(await policyOf(server)).toContain('whose name has not been set');
  });
});
