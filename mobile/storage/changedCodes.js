/*
 * Notes which codes have had their row or their scans changed, so that progress looks at those alone.
 * The notes are in a temporary table: like the progress that reads them, they last while the app runs.
 */

const WATCHED = [
  { table: 'scans', source: 'service_id', code: 'code' },
  { table: 'others_scans', source: 'service_id', code: 'code' },
  { table: 'list_rows', source: 'database_id', code: 'key' },
];

function triggersOn({ table, source, code }) {
  const note = (row) => `
    insert into changed_codes
    values (${row}.${source}, ${row}.${code}, (select coalesce(max(seq), 0) + 1 from changed_codes))
    on conflict do update set seq = excluded.seq;`;
  return `
    create temp trigger if not exists note_new_${table} after insert on main.${table}
    begin ${note('new')} end;
    create temp trigger if not exists note_changed_${table} after update on main.${table}
    begin ${note('old')} ${note('new')} end;
    create temp trigger if not exists note_deleted_${table} after delete on main.${table}
    begin ${note('old')} end;`;
}

const START_NOTING = `
  pragma temp_store = memory;
  create temp table if not exists changed_codes (
    source_id text not null,
    code text not null,
    seq integer not null,
    primary key (source_id, code)
  ) without rowid;
  create index if not exists temp.changed_codes_by_seq on changed_codes (seq);
  ${WATCHED.map(triggersOn).join('')}`;

/** Sets up the triggers if need be, and returns the `seq` (running number) of the latest change. */
export async function startNotingChanges(db) {
  await db.execAsync(START_NOTING);
  const { seq } = await db.getFirstAsync('select coalesce(max(seq), 0) as seq from changed_codes');
  return seq;
}

/** The `codes` of a service or its database that changed after this `seq`, and the latest one. */
export async function listChangedCodes(db, service, afterSeq) {
  const { codes, seq } = await db.getFirstAsync(
    `select json_group_array(distinct code) filter (where source_id in (?, ?)) as codes, max(seq) as seq
     from changed_codes indexed by changed_codes_by_seq where seq > ?`,
    [service.id, service.databaseId, afterSeq],
  );
  return { codes: JSON.parse(codes), seq: seq ?? afterSeq };
}
