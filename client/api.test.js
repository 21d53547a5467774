import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createApi } from './api.js';

const schema = z.object({ name: z.string() });

function apiWith(adapter) {
  const onUnexpectedReply = vi.fn();
  return { ...createApi({ adapter, getToken: () => null, onUnexpectedReply }), onUnexpectedReply };
}

const replying = (data) => async () => ({ status: 200, headers: {}, data });

test("a failed request keeps the network's error as its cause", async () => {
  const cause = new Error('Network Error');

  await expect(apiWith(() => Promise.reject(cause)).get('/account')).rejects.toMatchObject({
    cause,
  });
});

test("JSON of the wrong shape is reported with zod's issues", async () => {
  const api = apiWith(replying('{ "name": 7 }'));

  await expect(api.get('/account', { schema })).rejects.toMatchObject({ kind: 'unavailable' });

  expect(api.onUnexpectedReply.mock.lastCall[0].cause.issues).toMatchObject([{ path: ['name'] }]);
});

test("a Wi-Fi portal's page is not reported", async () => {
  const api = apiWith(replying('<h1>Sign in to the guest Wi-Fi</h1>'));

  await expect(api.get('/account', { schema })).rejects.toMatchObject({ kind: 'unavailable' });

  expect(api.onUnexpectedReply).not.toHaveBeenCalled();
});
