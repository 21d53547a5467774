import { collect, DATABASE_ROWS } from './collect.js';
import { inAnyCase } from './inAnyCase.js';

const CHOSEN_CELL = "coalesce(body ->> ('$.columns.' || $column), '')";
const IS_LISTED = `body ->> 'status' = 'valid'
  and coalesce(body ->> '$.columns.sameAs', '') in ('', body ->> 'value')`;

const OWN_SCANS = 'scans indexed by scans_by_code where counts_as_use and service_id = $id';
const OTHERS_SCANS = 'others_scans where service_id = $id';

/** The codes of a database's rows. `rowsWith` keeps those whose `column` holds a `text`. */
export function listCodesOfRows(db, databaseId, rowsWith) {
  if (!rowsWith) {
    return collect(db, { from: DATABASE_ROWS, where: 'true', params: { $id: databaseId } });
  }
  const params = {
    $id: databaseId,
    $column: rowsWith.column,
    $pattern: `*${inAnyCase(rowsWith.text)}*`,
  };
  return collect(db, { from: DATABASE_ROWS, where: `${CHOSEN_CELL} glob $pattern`, params });
}

/** The codes that this phone or another has accepted since an instant. */
export async function listScannedCodes(db, serviceId, since) {
  const codesIn = (source) =>
    collect(db, {
      from: `select code as key, max(scanned_at) as latest from ${source} and code > $after group by code`,
      where: 'latest >= $since',
      params: { $id: serviceId, $since: since },
    });
  return [...(await codesIn(OWN_SCANS)), ...(await codesIn(OTHERS_SCANS))];
}

/**
 * The `columns` of each code's valid row, and its accepted `scans` since an instant, oldest first.
 *
 * @returns {Promise<Map<string, { columns: object | undefined, scans: object[] }>>}
 */
export async function loadRowsAndScans(db, service, codes, since) {
  const wanted = 'code in (select value from json_each($codes)) and scanned_at >= $since';
  const loaded = await db.getFirstAsync(
    `select (select json_group_array(json_array(key, body -> 'columns')) from list_rows
             where database_id = $databaseId and key in (select value from json_each($codes))
               and ${IS_LISTED}) as listed,
            (select json_group_array(json_object(
               'code', code, 'scannedAt', scanned_at, 'runId', run_id, 'details', body -> 'details'))
             from (select code, scanned_at, run_id, body from ${OWN_SCANS} and ${wanted}
                   union all
                   select code, scanned_at, run_id, body from ${OTHERS_SCANS} and ${wanted}
                   order by scanned_at)) as scanned`,
    {
      $id: service.id,
      $databaseId: service.databaseId,
      $codes: JSON.stringify(codes),
      $since: since,
    },
  );
  const byCode = new Map(codes.map((code) => [code, { columns: undefined, scans: [] }]));
  for (const [code, columns] of JSON.parse(loaded.listed)) byCode.get(code).columns = columns;
  for (const scan of JSON.parse(loaded.scanned)) byCode.get(scan.code).scans.push(scan);
  return byCode;
}

/** What the valid rows hold in this column, such as the names of the bins. */
export function listCellsOfColumn(db, databaseId, column) {
  const params = { $id: databaseId, $column: column };
  return collect(db, {
    select: `distinct ${CHOSEN_CELL}`,
    from: DATABASE_ROWS,
    where: IS_LISTED,
    params,
  });
}

/** What other phones' scans hold in this detail, such as the names of the holders. */
export async function listOthersDetails(db, serviceId, name) {
  const rows = await db.getAllAsync(
    `select distinct given.value from others_scans, json_each(body, '$.details') as given
     where service_id = ? and given.key = ? and given.type = 'text'`,
    [serviceId, name],
  );
  return rows.map(({ value }) => value);
}
