import { randomUUID } from 'node:crypto';
import { monthStartOf } from '@scanstead/core/intake/quota.js';
import { registrationSchema } from '@scanstead/core/schemas/auth.js';
import {
  isEmailAddress,
  newUserSchema,
  userChangesSchema,
  userSchema,
} from '@scanstead/core/schemas/user.js';
import { own, refuse } from './refuse.js';

export function organisationOf(data, { orgId }) {
  const scansThisMonth = data.scans.filter((scan) => scan.orgId === orgId && scan.counted).length;
  const organisation = data.organisations.find(({ id }) => id === orgId);
  return { ...organisation, scansThisMonth, monthStart: monthStartOf(new Date()) };
}

function accountOf(data, user) {
  return { user: userSchema.parse(user), organisation: organisationOf(data, user) };
}

export function sessionFor(data, user) {
  const token = randomUUID();
  data.tokens.set(token, user);
  return { token, ...accountOf(data, user) };
}

function userNamed(data, username) {
  return data.users.find((user) => user.username.toLowerCase() === username.toLowerCase());
}

function addUser(data, orgId, input) {
  const fields = newUserSchema.parse(input);
  if (userNamed(data, fields.username)) {
    refuse(409, 'username_taken', 'That e-mail address or username is already in use.');
  }
  const user = { ...fields, id: randomUUID(), orgId, isEmail: isEmailAddress(fields.username) };
  data.users.push(user);
  return user;
}

export const openCalls = {
  'POST /auth/register': ({ data, body }) => {
    const { organisationName: name, email, password, timeZone } = registrationSchema.parse(body);
    const admin = addUser(data, randomUUID(), { username: email, password, role: 'admin' });
    data.organisations.push({ id: admin.orgId, name, plan: 'free', timeZone, brand: null });
    return sessionFor(data, admin);
  },

  'POST /auth/login': ({ data, body }) => {
    const user = userNamed(data, body.username);
    if (user?.password !== body.password) {
      refuse(401, 'wrong_credentials', 'Wrong username or password.');
    }
    return sessionFor(data, user);
  },

  'POST /auth/logout': ({ data, token }) => {
    data.tokens.delete(token);
    return {};
  },
};

export const accountCalls = {
  'GET /account': ({ data, user }) => accountOf(data, user),
  'POST /devices/check-in': ({ data, user }) => ({
    ...accountOf(data, user),
    serverTime: new Date().toISOString(),
  }),
  'GET /users': ({ data, user }) => ({
    users: data.users
      .filter(({ orgId }) => orgId === user.orgId)
      .map((one) => userSchema.parse(one)),
  }),
  'GET /users/:id': ({ data, user, id }) => userSchema.parse(own(data.users, user, id)),
  'POST /users': ({ data, user, body }) => userSchema.parse(addUser(data, user.orgId, body)),
  'PATCH /users/:id': ({ data, user, id, body }) =>
    userSchema.parse(Object.assign(own(data.users, user, id), userChangesSchema.parse(body))),
  'DELETE /users/:id': ({ data, user, id }) => {
    const deleted = Object.assign(own(data.users, user, id), { status: 'disabled' });
    data.users = data.users.filter((other) => other !== deleted);
    return { deletesOrganisation: false };
  },
};
