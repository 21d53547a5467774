import { isDeepStrictEqual } from 'node:util';
import { SERVICE_LISTS, serviceFields } from '@scanstead/core/schemas/service.js';
import { Refusal } from '../errors.js';

/** Refuses to overwrite a list that someone else has changed since it was read as `expected`. */
export function refuseLostUpdate(current, expected, changes) {
  for (const list of SERVICE_LISTS) {
    if (!expected[list] || !Array.isArray(changes[list])) continue;
    const stored = itemsOf(current, list);
    const isAsStored = (service) => isDeepStrictEqual(itemsOf(service, list), stored);
    if (isAsStored(expected) || isAsStored(changes)) continue;
    const message = `Someone else has changed this service's ${list} meanwhile.`;
    throw new Refusal(409, 'changed_meanwhile', message);
  }
}

/** With their defaults filled in, and without what storing adds. */
function itemsOf(service, list) {
  const { element } = serviceFields.shape[list].unwrap();
  return service[list].map((item) => element.safeParse(item).data);
}
