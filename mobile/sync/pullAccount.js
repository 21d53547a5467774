import { accountSchema } from '@scanstead/core/schemas/auth.js';
import { z } from 'zod';
import { dropDownloads, markOutdated } from '../state/feeds.js';
import { rememberOrganisation, rememberServices } from '../state/known.js';
import { feedsOf } from './pullFeeds.js';
import { readService } from './readService.js';

/** Each service is read by itself, so that one which this app does not understand stops no other. */
const servicesSchema = z.object({
  services: z.array(z.looseObject({ id: z.string(), name: z.string() })),
});

/** Fetches the user, the organisation and the services. */
export async function pullAccount(phone) {
  const [{ user, organisation }, { services: sent }] = await Promise.all([
    phone.api.get('/account', { schema: accountSchema }),
    phone.api.get('/services', { schema: servicesSchema }),
  ]);
  const understood = sent.map(readService);
  const unsupported = sent.filter((service, index) => !understood[index]);

  const before = phone.account.getState();
  if (!before.token) return;
  const oldServices = before.services ?? [];
  const oldById = new Map(oldServices.map((service) => [service.id, service]));
  const services = understood
    .filter(Boolean)
    .map((service) => keepIfEqual(oldById.get(service.id), service));

  // What a feed sends depends on the user's role and on the settings of the services that use it.
  if (user.role !== before.user.role) await markOutdated(phone);
  await markOutdated(phone, feedIdsOf(inOnlyOne(oldServices, services)));
  await rememberOrganisation(phone, organisation);
  await rememberServices(phone, services);

  if (!phone.account.getState().token) return;
  await phone.account.setState({
    user: keepIfEqual(before.user, user),
    organisation: keepIfEqual(before.organisation, organisation),
    services: keepIfEqual(before.services, services),
    unsupportedServices: unsupported.map(({ id, name }) => ({ id, name })),
  });
  await dropDownloads(phone, new Set(feedIdsOf(services)));
}

function feedIdsOf(services) {
  return services.flatMap(feedsOf).map(({ id }) => id);
}

function inOnlyOne(some, others) {
  return [...some, ...others].filter((item) => !some.includes(item) || !others.includes(item));
}

/** Screens render again whenever an object is replaced, so an unchanged one is kept. */
export function keepIfEqual(known, fresh) {
  return JSON.stringify(known) === JSON.stringify(fresh) ? known : fresh;
}
