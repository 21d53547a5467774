import sql from 'sql-template-tag';
import { answerColumn, column, detailColumn } from '../columns.js';
import { RUNS_VIEW } from '../shared/runsView.js';
import { logView } from '../shared/scanLog.js';
import { IS_FINAL } from '../shared/sources.js';

const WITH_ORDERS = sql`
  -- A scan outside any run is an order of its own. It is the whole line that is rounded.
  lines as (
    select *, case when run_id is null then null when ${IS_FINAL} then 'Closed' else 'Open' end as run_state
    from (select code_key, run_id, case when run_id is null then scan_id end as scan_id,
                 details ->> 'price' collate "C" as price,
                 min(code collate "C") as code, min(name collate "C") as name, min(time) as time,
                 min(username collate "C") as username, max(correction) as correction,
                 sum(as_number(details ->> 'units')) filter (where is_accepted) as units,
                 round(sum(as_number(details ->> 'amount')) filter (where is_accepted), 2) as amount
          from period_scans where is_accepted or is_voided
          group by 1, 2, 3, 4 having bool_or(is_accepted)) as line
  ),
  orders as (
    select run_id, scan_id, run_state, min(time) as time, min(username) as username,
           count(*) as lines, coalesce(sum(amount), 0) as total
    from lines group by run_id, scan_id, run_state
  ),
  closed_orders as (select * from orders where run_state is distinct from 'Open'),
  run_answers as (select run_id, answers_by_id(answers) as answers from period_runs)`;

const TOTAL = { id: 'total', label: 'Total', type: 'money' };
const CUSTOMER = answerColumn('customer', 'Customer');
const ORDER_STATE = column('runState', 'Order');

/** @type {import('../findReport.js').Report} */
export const orders = {
  with: () => WITH_ORDERS,

  figures: {
    list: [{ id: 'orders', label: 'Orders' }, { id: 'lines', label: 'Lines' }, TOTAL],
    sql: sql`
      select count(*) as orders, coalesce(sum(lines), 0) as lines, coalesce(sum(total), 0) as total
      from closed_orders`,
  },

  chart: {
    title: 'Order value by day',
    series: [TOTAL],
    isTimeline: true,
    sql: sql`
      select to_char(time::date, 'FMDD Mon') as label, sum(total) as total
      from closed_orders group by time::date order by time::date desc`,
  },

  views: [
    {
      id: 'orders',
      title: 'Orders',
      sql: sql`select * from orders left join run_answers using (run_id) order by time desc, run_id, scan_id`,
      columns: [
        column('time', 'Started', 'time'),
        CUSTOMER,
        column('lines', 'Lines', 'number'),
        column('total', 'Total', 'money'),
        ORDER_STATE,
        column('username', 'Taken by'),
      ],
      askedAt: ['runStart', 'runEnd'],
    },
    {
      id: 'lines',
      title: 'Order lines',
      sql: sql`
        select * from lines left join run_answers using (run_id)
        order by time desc, run_id, scan_id, code_key, price`,
      columns: [
        column('time', 'Time', 'time'),
        CUSTOMER,
        column('code', 'Code'),
        column('name', 'Item'),
        column('units', 'Quantity', 'number'),
        { ...column('price', 'Price', 'money'), blank: 'No price' },
        column('amount', 'Amount', 'money'),
        ORDER_STATE,
      ],
    },
    RUNS_VIEW,
    logView(detailColumn('units', 'Quantity', 'number'), detailColumn('price', 'Price', 'money')),
  ],
};
