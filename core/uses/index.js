export const USES = [];

/** The use that a service was made from, or undefined for a blank service. */
export function findUse(service) {
  return USES.find(({ id }) => id === service.use);
}
