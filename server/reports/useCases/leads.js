import sql from 'sql-template-tag';
import { answerColumn, column } from '../columns.js';
import { logView } from '../shared/scanLog.js';

const WITH_PEOPLE = sql`
  meetings as not materialized (
    select *, details ->> 'email' collate "C" as email,
           lower(details ->> 'name') || ' '
             || nullif(regexp_replace(details ->> 'phone', '[^0-9]', '', 'g'), '') collate "C" as name_and_phone
    from period_scans where is_accepted
  ),
  -- Badges with one e-mail address are one person.
  badges as (
    select code_key, coalesce(max(email), code_key) as badge_key from meetings group by code_key
  ),
  -- So are those with one name and phone number.
  namesakes as (
    select badge_key, min(first_key) as person_key
    from (select badge_key, min(badge_key) over (partition by name_and_phone) as first_key
          from meetings join badges using (code_key)
          where details ? 'phone' and name_and_phone is not null) as card
    group by badge_key
  ),
  -- The latest filled value of each field wins, and what was typed comes before any badge.
  -- "offset 0" has the answers read once, not again wherever they are named.
  people as (
    select * from (
      select person_key, code_key, code, scan_id, time,
             merge_objects(details) over person || merge_objects(typed) over person as contact,
             string_agg(typed ->> 'notes', e'\\n') over person as notes,
             array_agg(username) over person as usernames,
             lead(scan_id) over person is null as is_latest
      from (select coalesce(person_key, badge_key) as person_key, code_key, code, scan_id, time,
                   received_at, username, details, answers_by_id(answers) as typed
            from meetings join badges using (code_key) left join namesakes using (badge_key)
            offset 0) as meeting
      window person as (partition by person_key order by time, received_at
                        rows between unbounded preceding and unbounded following)
    ) as meeting where is_latest
  ),
  hours as (select date_trunc('hour', time) as hour, count(*) as scans from meetings group by 1)`;

const SCANS = { id: 'scans', label: 'Scans' };

/** @type {import('../findReport.js').Report} */
export const leads = {
  with: () => WITH_PEOPLE,

  figures: {
    list: [
      { id: 'leads', label: 'Leads' },
      SCANS,
      { id: 'hot', label: 'Hot', tone: 'good' },
      { id: 'consented', label: 'May be contacted' },
    ],
    sql: sql`
      select count(*) as leads, coalesce(sum(cardinality(usernames)), 0) as scans,
             count(*) filter (where contact ->> 'rating' = 'Hot') as hot,
             count(*) filter (where contact ->> 'consent' = 'Yes') as consented
      from people`,
  },

  chart: {
    title: 'Scans by hour',
    series: [SCANS],
    isTimeline: true,
    sql: sql`select to_char(hour, 'FMDD Mon HH24:MI') as label, scans from hours order by hour desc`,
  },

  views: [
    {
      id: 'leads',
      title: 'Leads',
      sql: sql`
        select code_key, code, scan_id, null::uuid as run_id, time, cardinality(usernames) as scans,
               contact || jsonb_build_object('notes', notes) as answers,
               (select string_agg(distinct name, ', ') from unnest(usernames) as name) as username,
               case when corrected_at >= time then correction end as correction
        from people left join corrected_codes using (code_key)
        order by person_key`,
      columns: [
        answerColumn('name', 'Name'),
        answerColumn('company', 'Company'),
        answerColumn('title', 'Title'),
        answerColumn('email', 'E-mail'),
        answerColumn('phone', 'Phone'),
        answerColumn('rating', 'Rating'),
        answerColumn('consent', 'Consent'),
        answerColumn('notes', 'Notes'),
        column('scans', 'Scans', 'number'),
        column('time', 'Last met', 'time'),
        column('username', 'Met by'),
        column('code', 'Badge'),
      ],
      askedAt: ['scan', 'request'],
    },
    logView(),
  ],
};
