import { isAdmin, mayUseService } from '@scanstead/core/common/roles.js';
import { needsOthersScans } from '@scanstead/core/intake/changes.js';
import { monthlyLimit } from '@scanstead/core/intake/quota.js';
import { findServices, listServices } from '../services/queries.js';
import { topicOf } from './queries.js';

/** What a phone wants to hear about, and the topics among that which should end its wait. */
export async function loadFollowed(db, { user, organisation }, { deviceId, serviceId }) {
  const { orgId } = user;
  const hasLimit = monthlyLimit(organisation.plan) !== null;
  const loaded =
    isAdmin(user) || hasLimit
      ? await listServices(db, orgId)
      : await findServices(db, orgId, user.serviceIds);
  const services = loaded.filter((service) => mayUseService(user, service));
  // On a plan with a limit, a scan in any service changes the account's count.
  const countedServiceIds = hasLimit ? loaded.map(({ id }) => id) : [];
  const accountTopics = [
    topicOf('organisations', orgId),
    topicOf('services', orgId),
    topicOf('users', user.id),
    topicOf('tokens', user.id),
  ];

  const openService = services.find(({ id }) => id === serviceId);
  const awaited = feedsOf(openService ? [openService] : services);
  const awaitedTopics = [
    ...accountTopics,
    topicOf('revised scans', deviceId),
    ...[...awaited.serviceIds, ...countedServiceIds].map((id) => topicOf('scans', id)),
    ...awaited.databases.map(({ topic }) => topic),
  ];
  const feeds = feedsOf(services);
  return {
    orgId,
    deviceId,
    accountTopics,
    countedServiceIds,
    ...feeds,
    openService,
    awaitedTopics,
  };
}

function feedsOf(services) {
  const databaseIds = new Set(services.map(({ databaseId }) => databaseId).filter(Boolean));
  return {
    serviceIds: services.filter(needsOthersScans).map(({ id }) => id),
    databases: [...databaseIds].map((id) => ({ id, topic: topicOf('databases', id) })),
  };
}
