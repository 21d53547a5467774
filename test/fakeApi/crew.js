import { randomUUID } from 'node:crypto';
import { minutesAfter } from '@scanstead/core/common/days.js';
import {
  JOIN_CODE_MINUTES,
  JOIN_CODE_PREFIX,
  joinCodeRequestSchema,
  joinCodeSchema,
} from '@scanstead/core/schemas/joinCode.js';
import { sessionFor } from './accounts.js';
import { own, refuse } from './refuse.js';

const NEVER_SYNCED = {
  joinedWithCode: false,
  deviceId: null,
  syncedAt: null,
  station: '',
  unsent: 0,
};

export const crewCalls = {
  'POST /join-codes': ({ data, user, body }) => {
    const { userId, station } = joinCodeRequestSchema.parse(body);
    const { orgId, username } = own(data.users, user, userId);
    const joinCode = {
      id: randomUUID(),
      code: JOIN_CODE_PREFIX + randomUUID(),
      userId,
      username,
      station,
      phones: 0,
      expiresAt: minutesAfter(new Date(), JOIN_CODE_MINUTES).toISOString(),
    };
    data.joinCodes.push({ ...joinCode, orgId });
    return joinCode;
  },

  'GET /join-codes': ({ data, user }) => ({
    joinCodes: data.joinCodes
      .filter(({ orgId }) => orgId === user.orgId)
      .map((joinCode) => joinCodeSchema.parse(joinCode)),
  }),

  'POST /auth/join': ({ data, body }) => {
    const joinCode = data.joinCodes.find(({ code }) => code === body.code);
    if (!joinCode) refuse(400, 'join_code_expired', 'This join code has expired or was withdrawn.');
    joinCode.phones += 1;
    const user = data.users.find(({ id }) => id === joinCode.userId);
    return { ...sessionFor(data, user), station: joinCode.station };
  },

  'GET /phones': ({ data, user }) => ({
    phones: [...data.tokens]
      .filter(([, holder]) => holder.orgId === user.orgId)
      .map(([id, { id: userId, username }]) => ({
        id,
        userId,
        username,
        signedInAt: new Date().toISOString(),
        ...NEVER_SYNCED,
      })),
  }),

  'DELETE /phones/:id': ({ data, id }) => {
    data.tokens.delete(id);
    return {};
  },
};
