import { reportSchema } from '@scanstead/core/schemas/report.js';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../ApiContext.js';

/** A TanStack query for a service's report. Its last report stays on show while another loads. */
export function useReport(service, filters) {
  const api = useApi();
  const path = `/services/${service.id}/report`;
  return useQuery({
    queryKey: [path, filters],
    queryFn: () => api.get(path, { params: filters, schema: reportSchema }),
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[0] === path ? last : undefined),
    gcTime: 0,
  });
}

/** Where to get every page of the table on show as CSV, and what to call the file. */
export function csvDownload(service, report, { page, ...filters }) {
  const { view, from, to, today } = report;
  const days = new Set([from, to ?? today].filter(Boolean));
  const name = [service.name, view, ...days].join(' ');
  return {
    path: `/services/${service.id}/report.csv`,
    params: { ...filters, view },
    fileName: `${name.replace(/[\s\\/:*?"<>|#%.]+/g, '-')}.csv`,
  };
}
