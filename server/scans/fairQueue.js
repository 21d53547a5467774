import pLimit from 'p-limit';

/**
 * Returns `(orgId, work) => result`. At most `inAll` pieces of work run at once, and fewer of one
 * organisation, so that its slow work leaves room for the others'.
 */
export function createFairQueue({ inAll, perOrganisation }) {
  const ofAll = pLimit(inAll);
  const byOrganisation = new Map();

  return (orgId, work) => {
    if (!byOrganisation.has(orgId)) byOrganisation.set(orgId, pLimit(perOrganisation));
    const ofOrganisation = byOrganisation.get(orgId);
    return ofOrganisation(() => ofAll(work));
  };
}
