import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { signedInPhonesSchema } from '@scanstead/core/schemas/signedInPhone.js';
import { checkMayManage } from '../auth/authenticate.js';
import { found } from '../errors.js';
import { findSignedInPhone, listSignedInPhones, signPhoneOut } from './phoneQueries.js';

const tags = ['Users'];

export async function phoneRoutes(app, { pool, now }) {
  app.get('/phones', {
    schema: {
      tags,
      summary: 'List the phones that are signed in',
      response: { 200: signedInPhonesSchema },
    },
    handler: async ({ user }) => ({ phones: await listSignedInPhones(pool, user.orgId, now()) }),
  });

  app.delete('/phones/:id', {
    schema: { tags, summary: 'Sign one phone out', params: idParamsSchema },
    async handler({ user, params }) {
      const phone = found(await findSignedInPhone(pool, user.orgId, params.id), 'phone');
      checkMayManage(user, phone.user);
      await signPhoneOut(pool, phone);
      return {};
    },
  });
}
