import { listServicesWithWork } from '../storage/history.js';

/** A station is a place in one organisation, so its name does not follow the phone into another. */
export async function rememberOrganisation({ known, preferences }, { id, name }) {
  const last = known.getState().organisation;
  if (last && last.id !== id) await preferences.setState({ station: '' });
  await known.setState({ organisation: { id, name } });
}

/**
 * Keeps the assigned services, and those of earlier scans and runs. History and open questions still
 * need a service after it has been unassigned or archived.
 */
export async function rememberServices({ db, known }, assigned) {
  const oldestFirst = [...known.getState().services, ...assigned];
  const latest = new Map(oldestFirst.map((service) => [service.id, service]));
  const withWork = await listServicesWithWork(db, [...latest.keys()]);
  const keptIds = new Set([...assigned.map(({ id }) => id), ...withWork]);
  await known.setState({ services: [...keptIds].map((id) => withoutSecrets(latest.get(id))) });
}

/** These services stay on the phone after a sign-out. */
function withoutSecrets(service) {
  return { ...service, onlineUrl: null, postbackUrl: null, kioskPin: null };
}
