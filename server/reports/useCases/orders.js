import sql from 'sql-template-tag';
import { answerColumn, column, detailColumn } from '../columns.js';
import { RUNS_VIEW } from '../shared/runsView.js';
import { logView } from '../shared/scanLog.js';

function withOrders({ period }) {
  return sql`
    -- An order counts whole on the day of its start. A scan outside any run is an order of its own.
    order_scans as not materialized (
      select all_scans.*, least(started_at, time) as ordered_at, least(start_day, day) as order_day,
             case when run_state = 'Closed' then 'Closed' when run_id is not null then 'Open' end as run_state
      from all_scans left join service_runs using (run_id)
      where time >= ${period.from} and (is_accepted or is_voided)
    ),
    -- It is the whole line that is rounded.
    lines as (
      select code_key, run_id, run_state, case when run_id is null then scan_id end as scan_id,
             details ->> 'price' collate "C" as price,
             min(code collate "C") as code, min(name collate "C") as name, min(time) as time,
             min(ordered_at) as ordered_at, min(order_day) as order_day,
             min(username collate "C") as username, max(correction) as correction,
             sum(as_number(details ->> 'units')) filter (where is_accepted) as units,
             round(sum(as_number(details ->> 'amount')) filter (where is_accepted), 2) as amount
      from order_scans where ordered_at >= ${period.from} and ordered_at < ${period.to}
      group by 1, 2, 3, 4, 5 having bool_or(is_accepted)
    ),
    orders as (
      select run_id, scan_id, run_state, min(ordered_at) as time, min(order_day) as day,
             min(username) as username, count(*) as lines, coalesce(sum(amount), 0) as total
      from lines group by run_id, scan_id, run_state
    ),
    closed_orders as (select * from orders where run_state is distinct from 'Open'),
    run_answers as (select run_id, answers_by_id(answers) as answers from period_runs)`;
}

const TOTAL = { id: 'total', label: 'Total', type: 'money' };
const CUSTOMER = answerColumn('customer', 'Customer');
const ORDER_STATE = column('runState', 'Order');

/** @type {import('../findReport.js').Report} */
export const orders = {
  with: withOrders,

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
      select to_char(day, 'FMDD Mon') as label, sum(total) as total
      from closed_orders group by day order by day desc`,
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
