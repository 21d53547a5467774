import { fromUseCaseSchema, serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { z } from 'zod';

/** A service as its editor holds it, with the fields that are never sent. */
export function asTypedService(service) {
  return { ...service, kioskPin: '', patternSample: '', patternCode: '', restores: false };
}

export function takesDatabase({ validation, use }) {
  return Boolean(use) || ['database', 'hybrid', 'url'].includes(validation);
}

export function asksOnline({ validation }) {
  return ['hybrid', 'url'].includes(validation);
}

function withNumericLimit(typed) {
  return { ...typed, limit: { ...typed.limit, times: Number(typed.limit.times) } };
}

export const typedSetupSchema = z.preprocess(withNumericLimit, fromUseCaseSchema);

/** Checks the editor of the service `saved`. What is left in a field now hidden is not sent. */
export function typedServiceSchema(saved) {
  return z.preprocess(
    (typed) =>
      withNumericLimit({
        ...typed,
        databaseId: takesDatabase(typed) ? typed.databaseId : null,
        onlineUrl: asksOnline(typed) ? typed.onlineUrl : null,
        maskPattern: typed.validation === 'mask' ? typed.maskPattern : null,
        matchPattern: typed.matchOn === 'pattern' ? typed.matchPattern : null,
        cardColumns: takesDatabase(typed) ? typed.cardColumns : [],
        limit: typed.duplicates === 'allow' ? saved.limit : typed.limit,
        kioskPin: typed.kiosk && typed.kioskPin ? typed.kioskPin : saved.kioskPin,
      }),
    serviceInputSchema,
  );
}
