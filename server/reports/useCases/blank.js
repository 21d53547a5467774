import sql from 'sql-template-tag';
import { totalsColumns } from '../columns.js';
import { logView, SCAN_COUNTS, SCAN_FIGURES } from '../shared/scanLog.js';

/**
 * The report of a service that has no use case.
 *
 * @type {import('../findReport.js').Report}
 */
export const blank = {
  with: () => sql`
    stations as (
      select min(station_or_user collate "C") as label, ${SCAN_COUNTS}
      from period_scans group by lower(station_or_user)
    )`,

  figures: { list: SCAN_FIGURES, sql: sql`select ${SCAN_COUNTS} from period_scans` },

  chart: {
    title: 'Scans by day',
    series: [{ id: 'scans', label: 'Scans' }],
    isTimeline: true,
    sql: sql`
      select to_char(day, 'FMDD Mon') as label, count(*) as scans
      from period_scans group by day order by day desc`,
  },

  views: [
    logView(),
    {
      id: 'stations',
      title: 'By station',
      sql: sql`select * from stations order by lower(label)`,
      columns: totalsColumns('Station', SCAN_FIGURES),
    },
  ],
};
