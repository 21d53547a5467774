import { reportSchema } from '@scanstead/core/schemas/report.js';
import { useQuery } from '@tanstack/react-query';
import { hasUsableDays } from '../admin/days.js';
import { useApi } from '../ApiContext.js';

const REFRESH_MS = 15_000;

/** A TanStack query that keeps a service's report fresh. The last one stays on show while another loads. */
export function useReport(service, filters) {
  const api = useApi();
  const path = `/services/${service.id}/report`;
  return useQuery({
    queryKey: [path, filters],
    queryFn: () => api.get(path, { params: filters, schema: reportSchema }),
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[0] === path ? last : undefined),
    enabled: hasUsableDays(filters),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}

/** Where to get every page of the table on show as `csv` or `xlsx`, and what to call the file. */
export function tableDownload(service, report, { page, ...filters }, format) {
  const { view, from, to, today } = report;
  const days = new Set([from, to ?? today].filter(Boolean));
  const name = [service.name, view, ...days].join(' ');
  return {
    path: `/services/${service.id}/report.${format}`,
    params: { ...filters, view },
    fileName: `${name.replace(/[\s\\/:*?"<>|#%.]+/g, '-')}.${format}`,
  };
}
