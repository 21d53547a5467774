export const FREE_SCANS_PER_MONTH = 50;
export const QUOTA_REFUSAL = { code: 'quota_reached', message: 'Monthly scan limit reached' };

/** Scans allowed in a month, or null when the plan has no limit. */
export function monthlyLimit(plan) {
  return plan === 'free' ? FREE_SCANS_PER_MONTH : null;
}

/** The first day (YYYY-MM-DD) of the UTC month that holds this instant. */
export function monthStartOf(instant) {
  return `${new Date(instant).toISOString().slice(0, 'YYYY-MM'.length)}-01`;
}

/** The organisation's count at this instant. A count from an earlier month has lapsed. */
export function scansUsed({ scansThisMonth, monthStart }, instant) {
  return monthStart === monthStartOf(instant) ? scansThisMonth : 0;
}

/** How many more scans the organisation may make at this instant. Infinity on a plan with no limit. */
export function scansLeft(organisation, instant) {
  return (monthlyLimit(organisation.plan) ?? Infinity) - scansUsed(organisation, instant);
}

export function isQuotaSpent(plan, scansThisMonth) {
  const limit = monthlyLimit(plan);
  return limit !== null && scansThisMonth >= limit;
}

/** Every stored scan counts but a rejected duplicate. */
export function countsTowardQuota({ result, recordedAnyway }) {
  return result !== 'duplicate' || recordedAnyway;
}
