import { collect, LIST } from './collect.js';
import { inAnyCase } from './inAnyCase.js';

const cell = (name) => `coalesce(body ->> '$.columns.${name}', '')`;
const CHOSEN_CELL = "trim(coalesce(body ->> ('$.columns.' || $column), ''))";
const IS_EXPECTED = `body ->> 'status' = 'valid' and ${cell('sameAs')} = ''`;
const IS_VALID_ON_DAY = `${cell('validFrom')} <= $day
  and (${cell('validUntil')} = '' or ${cell('validUntil')} >= $day)`;

const scannedCodes = (source) => `
  select code as key, max(scanned_at >= $from and scanned_at < $to) as is_within
  from ${source} and code > $after group by code`;

/** The keys of the rows that a use's `progress` expects. */
export function listExpectedKeys(db, databaseId, { column, equals, validOn }) {
  const params = { $id: databaseId };
  const conditions = [IS_EXPECTED];
  if (column) {
    conditions.unshift(`${CHOSEN_CELL} glob $pattern`);
    Object.assign(params, { $column: column, $pattern: inAnyCase(equals) });
  }
  if (validOn) {
    conditions.push(IS_VALID_ON_DAY);
    params.$day = validOn;
  }
  return collect(db, { from: LIST, where: conditions.join(' and '), params });
}

/** What the expected rows hold in this column, such as the names of the bins. */
export async function listCellsOfColumn(db, databaseId, column) {
  const where = `${CHOSEN_CELL} <> '' and ${IS_EXPECTED}`;
  const params = { $id: databaseId, $column: column };
  const cells = await collect(db, { select: `distinct ${CHOSEN_CELL}`, from: LIST, where, params });
  return [...cells].sort();
}

/** The codes that this phone has accepted between two instants. */
export function listOwnCodes(db, serviceId, span) {
  return listCodes(
    db,
    'scans indexed by scans_by_code where counts_as_use and service_id = $id',
    serviceId,
    span,
  );
}

/** The codes that other phones have accepted between two instants. */
export function listOthersCodes(db, serviceId, span) {
  return listCodes(db, 'others_scans where service_id = $id', serviceId, span);
}

function listCodes(db, source, serviceId, { from, to }) {
  const params = { $id: serviceId, $from: from, $to: to };
  return collect(db, { from: scannedCodes(source), where: 'is_within', params });
}
