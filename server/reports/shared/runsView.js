import sql from 'sql-template-tag';
import { column } from '../columns.js';

export const RUNS_VIEW = {
  id: 'runs',
  title: 'Runs',
  sql: sql`
    select run_id, null::uuid as scan_id, started_at, username, run_state as status, correction,
           case when run_state <> 'Open' then closed_at end as closed_at,
           answers_by_id(answers) as answers
    from period_runs
    order by started_at desc, run_id`,
  columns: [
    column('startedAt', 'Started', 'time'),
    column('closedAt', 'Ended', 'time'),
    column('username', 'By'),
    column('status', 'Status'),
  ],
  tones: { Closed: 'good', Open: 'warning' },
  askedAt: ['runStart', 'runEnd'],
};
