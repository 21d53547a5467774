import { describeIssues } from '@scanstead/core/schemas/common.js';
import { accountCalls, openCalls } from './accounts.js';
import { changeCalls } from './changes.js';
import { crewCalls } from './crew.js';
import { listCalls } from './lists.js';
import { refuse } from './refuse.js';
import { scanCalls } from './scans.js';

/**
 * An in-memory stand-in for the calls that phone tests need, as an axios adapter. It takes its
 * decisions from core, and test/contract holds it to the real server's behaviour.
 *
 * `calls` maps "METHOD /path/:id" to `({ data, user, id, body, query }) => reply`. A test may add to it.
 */
export function createFakeServer() {
  const data = {
    organisations: [],
    users: [],
    tokens: new Map(),
    joinCodes: [],
    services: [],
    databases: [],
    values: [],
    scans: [],
    deletedOrganisationIds: [],
  };
  const calls = {
    ...openCalls,
    ...accountCalls,
    ...crewCalls,
    ...listCalls,
    ...scanCalls,
    ...changeCalls,
  };

  async function answer({ method, url, headers, params, signal, data: sent }) {
    const id = url.match(/[0-9a-f-]{36}/)?.[0];
    const name = `${method.toUpperCase()} ${url.replace(id, ':id')}`;
    if (!calls[name]) refuse(404, 'not_found', `The fake API has no ${name}.`);

    const token = headers.get('authorization')?.replace('Bearer ', '');
    const user = data.tokens.get(token);
    const isOpen = /^\/(auth|diagnostics|deleted-organisations)\b/.test(url);
    if (!isOpen && user?.status !== 'active') refuse(401, 'signed_out', 'Sign in to continue.');

    const body = typeof sent === 'string' ? JSON.parse(sent) : sent;
    return calls[name]({ data, user, token, id, body, query: params ?? {}, signal });
  }

  async function adapter(request) {
    const reply = (status, body) => ({ status, data: JSON.stringify(body), headers: {} });
    try {
      return reply(200, await answer(request));
    } catch (error) {
      if (error.issues) return reply(400, describeIssues(error.issues));
      if (error.status) return reply(error.status, { code: error.code, message: error.message });
      // The client would take a fault in the fake for a network failure.
      console.error(error);
      throw error;
    }
  }

  function setPlan(orgId, plan) {
    data.organisations.find(({ id }) => id === orgId).plan = plan;
  }

  return { url: 'https://scanstead.test', adapter, data, calls, setPlan };
}
