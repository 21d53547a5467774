import { randomUUID } from 'node:crypto';
import { mayUseService } from '@scanstead/core/common/roles.js';
import { rowsInputSchema } from '@scanstead/core/schemas/database.js';
import { NEW_DATABASE, serviceInputSchema } from '@scanstead/core/schemas/service.js';
import { canonicalCode } from '@scanstead/core/verdict/matching.js';
import { forStorage } from '../../server/services/forStorage.js';
import { own } from './refuse.js';

function serviceFrom(input) {
  const service = forStorage(serviceInputSchema.parse(input));
  const questionIds = service.questions.map(({ id }) => id);
  return {
    ...service,
    questionIds,
    archived: input.archived ?? false,
    updatedAt: new Date().toISOString(),
  };
}

/** `data.values` is a log of every write, so a place in it serves as a cursor. */
function latestRows(writes, databaseId) {
  const rows = writes.filter((write) => write.databaseId === databaseId).map(({ row }) => row);
  return [...new Map(rows.map((row) => [canonicalCode(row.value), row])).values()];
}

export function rowsOf(data, databaseId) {
  return latestRows(data.values, databaseId).filter(({ deleted }) => !deleted);
}

function writeRows(data, database, changes) {
  const before = new Map(rowsOf(data, database.id).map((row) => [canonicalCode(row.value), row]));
  for (const change of changes) {
    const old = before.get(canonicalCode(change.value)) ?? {
      response: '',
      status: 'valid',
      deleted: false,
    };
    const row = { ...old, ...change, columns: { ...old.columns, ...change.columns } };
    data.values.push({ databaseId: database.id, row });
    database.columnNames = [...new Set([...database.columnNames, ...Object.keys(row.columns)])];
  }
  database.rowCount = rowsOf(data, database.id).length;
  return database.rowCount - before.size;
}

export const listCalls = {
  'GET /services': ({ data, user, query }) => ({
    services: data.services.filter(
      (service) =>
        service.orgId === user.orgId && (query.withArchived || mayUseService(user, service)),
    ),
  }),
  'GET /services/:id': ({ data, user, id }) => own(data.services, user, id),
  'POST /services': ({ data, user, body }) => {
    if (body.databaseId === NEW_DATABASE) {
      body.databaseId = listCalls['POST /databases']({ data, user, body: { name: body.name } }).id;
    }
    data.services.push({ ...serviceFrom(body), id: randomUUID(), orgId: user.orgId });
    return data.services.at(-1);
  },
  'PATCH /services/:id': ({ data, user, id, body }) => {
    const service = own(data.services, user, id);
    return Object.assign(service, serviceFrom({ ...service, ...body }));
  },

  'GET /databases': ({ data, user }) => ({
    databases: data.databases.filter(({ orgId }) => orgId === user.orgId),
  }),
  'GET /databases/:id': ({ data, user, id }) => own(data.databases, user, id),
  'POST /databases': ({ data, user, body }) => {
    data.databases.push({
      columnNames: [],
      ...body,
      id: randomUUID(),
      orgId: user.orgId,
      rowCount: 0,
    });
    return data.databases.at(-1);
  },
  'POST /databases/:id/values': ({ data, user, id, body }) => {
    const { values } = rowsInputSchema.parse(body);
    const added = writeRows(data, own(data.databases, user, id), values);
    return { added, updated: values.length - added };
  },
  'POST /databases/:id/values/delete': ({ data, user, id, body }) => {
    const deletions = body.values.map((value) => ({ value, deleted: true }));
    return { deleted: -writeRows(data, own(data.databases, user, id), deletions) };
  },
  'GET /databases/:id/values': ({ data, user, id, query: { cursor } }) => ({
    rowCount: own(data.databases, user, id).rowCount,
    values: cursor ? latestRows(data.values.slice(Number(cursor)), id) : rowsOf(data, id),
    cursor: String(data.values.length),
    more: false,
    fromStart: !cursor,
  }),
};
