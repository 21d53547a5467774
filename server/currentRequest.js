import { AsyncLocalStorage } from 'node:async_hooks';

const storage = new AsyncLocalStorage();

/** A `preHandler` hook, after which `currentRequest` works in the handler and all that it calls. */
export function rememberRequest(request, reply, done) {
  storage.run({ request, reply }, done);
}

/** The `{ request, reply }` being handled, or `{}` outside of one. */
export function currentRequest() {
  return storage.getStore() ?? {};
}
