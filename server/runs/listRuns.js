import { idSchema, instantSchema } from '@scanstead/core/schemas/common.js';
import { summariseRun } from '@scanstead/core/useCases/runLines.js';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import { readCursor } from '../db/cursors.js';
import { pageOf } from '../db/pages.js';
import { found } from '../errors.js';
import { instantsOfDays } from '../scans/scope.js';
import { findService } from '../services/queries.js';
import { findRuns, listScansOfRun, RUN_COLUMNS } from './queries.js';

export const RUN_STATE = `case when cancelled is not null then 'cancelled'
  when closed_at is not null then 'closed' else 'open' end`;

const positionSchema = z.object({ startedAt: instantSchema, id: idSchema });

/** One page of an organisation's runs, newest first. */
export async function listRuns(db, organisation, { serviceId, state, from, to, cursor, limit }) {
  const after = readCursor(cursor, positionSchema);
  const span = instantsOfDays({ from, to }, organisation.timeZone);
  const { rows } = await db.query(sql`
    select ${raw(RUN_COLUMNS)} from runs r
    where org_id = ${organisation.id} and started_at >= ${span.from} and started_at < ${span.to}
      and (${serviceId}::uuid is null or service_id = ${serviceId})
      and (${state}::text is null or ${raw(RUN_STATE)} = ${state})
      and (${!after} or (started_at, id) < (${after?.startedAt}::timestamptz, ${after?.id}::uuid))
    order by started_at desc, id desc limit ${limit + 1}`);
  const { items, ...page } = pageOf(rows, limit, ({ startedAt, id }) => ({ startedAt, id }));
  return { runs: items, ...page };
}

export async function loadRunWithLines(db, orgId, id) {
  const [run] = await findRuns(db, orgId, [id]);
  const service = await findService(db, orgId, found(run, 'run').serviceId);
  return { ...run, ...summariseRun(service, await listScansOfRun(db, run)) };
}

/** An open count is among them, since it will be closed. */
export async function listCountedBins(db, service) {
  const { rows } = await db.query(sql`
    select distinct on (lower(bin)) bin, username, started_at as "startedAt"
    from (select trim(coalesce(answers_by_id(answers) ->> 'bin', '')) as bin, username, started_at
          from runs where service_id = ${service.id} and cancelled is null) as run
    order by lower(bin), started_at desc`);
  return rows;
}
