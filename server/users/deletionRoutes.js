import { deletionOutcomeSchema, deletionSchema } from '@scanstead/core/schemas/auth.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { MEMBERS, requirePerson } from '../auth/authenticate.js';
import { Refusal } from '../errors.js';
import { deleteAccount, deleteUser } from './deleteAccount.js';
import { isLastAdmin } from './lastAdmin.js';

const response = { 200: deletionOutcomeSchema };

/** Deleting goes through every scan of the organisation, so it runs on `bulkPool`. */
export async function deletionRoutes(app, { pool, bulkPool, now }) {
  app.get('/account/deletion', {
    config: MEMBERS,
    schema: {
      tags: ['Accounts'],
      summary: 'Ask what deleting the account would take with it',
      response,
    },
    preHandler: [requirePerson, refuseJoinedPhone],
    handler: async ({ user }) => ({ deletesOrganisation: await isLastAdmin(pool, user) }),
  });

  app.post('/account/deletion', {
    config: MEMBERS,
    schema: {
      tags: ['Accounts'],
      summary: "Delete the signed-in user's account",
      body: deletionSchema,
      response,
    },
    preHandler: [requirePerson, refuseJoinedPhone],
    handler: (request) => deleteAccount(bulkPool, request, request.body, now()),
  });

  app.delete('/users/:id', {
    schema: {
      tags: ['Users'],
      summary: 'Delete a user. Their scans stay, without their name',
      params: idParamsSchema,
      response,
    },
    handler: (request) => deleteUser(bulkPool, request, request.params.id),
  });
}

/** One volunteer must not be able to delete the account that the whole crew scans with. */
async function refuseJoinedPhone({ token }) {
  if (!token.joinedWithCode) return;
  const message =
    'This phone joined a shared account with a code. Only an administrator can delete it.';
  throw new Refusal(403, 'joined_with_code', message);
}
