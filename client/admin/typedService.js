import { fromUseSchema, serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { z } from 'zod';

/** Stands for a database that is made when the service is saved. No real one has this id. */
export const NEW_DATABASE = '00000000-0000-0000-0000-000000000000';

export function takesDatabase({ validation, use }) {
  return Boolean(use) || ['database', 'hybrid', 'url'].includes(validation);
}

export function asksOnline({ validation }) {
  return ['hybrid', 'url'].includes(validation);
}

function withNumericLimit(typed) {
  return { ...typed, limit: { ...typed.limit, times: Number(typed.limit.times) } };
}

export const typedSetupSchema = z.preprocess(withNumericLimit, fromUseSchema);

/** Checks the editor of the service `saved`. What is left in a field now hidden is not sent. */
export function typedServiceSchema(saved) {
  return z.preprocess(
    (typed) =>
      withNumericLimit({
        ...typed,
        databaseId: takesDatabase(typed) ? typed.databaseId : null,
        onlineUrl: asksOnline(typed) ? typed.onlineUrl : null,
        maskPattern: typed.validation === 'mask' ? typed.maskPattern : null,
        limit: typed.duplicates === 'allow' ? saved.limit : typed.limit,
        kioskPin: typed.kiosk && typed.kioskPin ? typed.kioskPin : saved.kioskPin,
      }),
    serviceInputSchema,
  );
}
