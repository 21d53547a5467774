import { API_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import { Semaphore, withTimeout } from 'async-mutex';
import { currentRequest } from '../currentRequest.js';
import { busy, Refusal } from '../errors.js';

/**
 * Wraps a pool so that one organisation's requests hold at most half of its connections. Its further
 * requests wait for each other, and not for anyone else's.
 *
 * With `endSession(client)`, a GET whose caller has left is stopped in PostgreSQL too.
 */
export function shareAmongOrganisations(pool, { endSession } = {}) {
  const share = Math.ceil(pool.options.max / 2);
  const semaphores = new Map();

  /** Resolves to the function that gives the turn back. */
  async function takeTurn(orgId) {
    if (!semaphores.has(orgId)) semaphores.set(orgId, new Semaphore(share));
    const semaphore = semaphores.get(orgId);
    const turns = semaphore.isLocked() ? withTimeout(semaphore, API_TIMEOUT_MS, busy()) : semaphore;
    const [, release] = await turns.acquire();
    return () => {
      release();
      if (semaphore.getValue() === share) semaphores.delete(orgId);
    };
  }

  async function connect() {
    const { request, reply } = currentRequest();
    if (!request?.organisation) return pool.connect();

    const endTurn = await takeTurn(request.organisation.id);
    const client = await pool.connect().catch((error) => {
      endTurn();
      throw error;
    });
    const { release } = client;
    client.release = (error) => {
      release(error);
      endTurn();
    };
    if (endSession && request.method === 'GET') stopWhenCallerLeaves(client, reply, endSession);
    return client;
  }

  async function query(...statement) {
    const client = await connect();
    try {
      const result = await client.query(...statement);
      client.release();
      return result;
    } catch (error) {
      client.release(error);
      throw error;
    }
  }

  return { connect, query, end: () => pool.end() };
}

function stopWhenCallerLeaves(client, reply, endSession) {
  const hasLeft = () => reply.raw.destroyed && !reply.raw.writableEnded;
  if (hasLeft()) {
    client.release();
    throw new Refusal(408, 'caller_left', 'Nobody is waiting for this reply.');
  }

  function stop() {
    if (!hasLeft()) return;
    endSession(client).catch((err) => reply.log.warn({ err }, 'could not stop a query'));
  }
  reply.raw.once('close', stop);

  const { release } = client;
  client.release = (error) => {
    reply.raw.off('close', stop);
    // A session that is being ended must not be handed to the next request.
    release(error || hasLeft());
  };
}
