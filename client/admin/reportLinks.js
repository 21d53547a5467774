import { daysBetween } from '@scanstead/core/common/days.js';
import {
  newReportLinkSchema,
  reportLinkSchema,
  reportLinksSchema,
} from '@scanstead/core/schemas/reportLink.js';
import { periodsOf } from '../reports/periods.js';
import { momentText } from '../scanFacts.js';
import { useChange, useRead } from './calls.js';

export function useReportLinks() {
  return useRead('/report-links', { schema: reportLinksSchema, select: ({ links }) => links });
}

/** The new link's address is shown once, from the mutation's `data.url`. */
export function useNewReportLink() {
  return useChange((api, link) => api.post('/report-links', link, { schema: newReportLinkSchema }));
}

export function useRevoking({ id }) {
  return useChange((api) => api.delete(`/report-links/${id}`, { schema: reportLinkSchema }));
}

/** The report's periods that can move along with today, each with a link's `days` as its value. */
export function linkPeriodOptions(service, today) {
  return periodsOf(service, today)
    .filter(({ to }) => !to || to === today)
    .map(({ label, from }) => ({ label, value: from ? daysBetween(from, today) + 1 : null }));
}

export function describeLink(link, timeZone) {
  const { serviceName, viewTitle, days, ending, createdBy, createdAt, lastReadAt } = link;
  const period = days === 1 ? ', today' : `, last ${days} days`;
  return {
    title: `${serviceName}: ${viewTitle}${days ? period : ''}`,
    facts: [
      `Ends in ${ending}/table.csv`,
      `Made by ${createdBy} on ${momentText(createdAt, timeZone)}`,
      lastReadAt ? `Last read on ${momentText(lastReadAt, timeZone)}` : 'Never read',
    ].join(' · '),
  };
}
