import { MAX_EXTRA_COLUMNS } from '@scanstead/core/common/limits.js';
import { columnsInUse } from '../../databases/columnsInUse.js';
import { columnsHeaded, findColumn, isSameHeading, likelyColumns } from './headings.js';
import { HOLDER_STATUS, ORDER_STATUS, PRODUCT_GROUP, SKU, STATUS } from './headingWords.js';
import {
  proposeOthers,
  proposeResponse,
  proposeStatus,
  proposeUseCaseColumns,
} from './proposeColumns.js';
import { proposeSecondValue } from './proposeValue.js';
import { meaningOf } from './statusWords.js';

const headingOf = (column) => column?.heading ?? null;

/** For a file with a `value` column: our own headings mean what they say, and all others are kept. */
export function proposeForOurLayout(candidates, chosen) {
  const named = (heading) => headingOf(findColumn(candidates, heading));
  const fields = ['response', 'status', 'invalidReason'].map(named);
  return {
    responseColumns: [named('response')].filter(Boolean),
    statusColumn:
      named('status') ?? headingOf(likelyColumns(candidates, STATUS).find(holdsStatuses)),
    reasonColumn: named('invalidReason'),
    columns: candidates
      .filter(({ heading }) => !fields.includes(heading))
      .map(({ heading, label }) => ({ heading, name: label })),
    ...chosen,
  };
}

function holdsStatuses({ cells }) {
  const meanings = cells.filter(Boolean).map((cell) => meaningOf(cell));
  return meanings.includes('invalid') || (meanings.length > 0 && meanings.every(Boolean));
}

/** For another system's export: fills in, from the `candidates`, whatever has not been `chosen`. */
export function proposeForOtherLayout(candidates, chosen, target) {
  const { table } = target;
  const second = proposeSecondValue(candidates, findColumn(table.columns, chosen.valueColumn));
  const mapping = {
    secondValueColumn: headingOf(second.column),
    secondValueUse: second.use,
    responseColumns: proposeResponse(candidates).map(headingOf),
    groupColumn: headingOf(likelyColumns(candidates, PRODUCT_GROUP)[0]),
    statusColumn: headingOf(proposeStatus(candidates, { isOfProducts: isOfProducts(target) })),
    ...chosen,
  };

  const used = [...mapping.responseColumns, mapping.groupColumn, mapping.statusColumn].map(
    (heading) => findColumn(candidates, heading),
  );
  const free = candidates.filter((column) => !used.includes(column));
  return { columns: proposeFurther(free, target), ...mapping };
}

function isOfProducts({ table: { columns }, services }) {
  if (services.length > 0) return services.every(({ matchOn }) => matchOn === 'product');
  const isOfSales = likelyColumns(columns, [HOLDER_STATUS, ORDER_STATUS]).length > 0;
  return !isOfSales && columnsHeaded(columns, SKU).length > 0;
}

function proposeFurther(free, { services, definitions, database: { columnNames } }) {
  const asText = columnsInUse(services).map((name) => ({ name, type: 'text' }));
  const wanted = new Map([...asText, ...definitions].map((one) => [one.name, one]));
  const read = proposeUseCaseColumns(free, wanted.values());
  const others = proposeOthers(free.filter(({ heading }) => !findColumn(read, heading)));

  const isStored = ({ heading }) => columnNames.some((name) => isSameHeading(name, heading));
  const room = MAX_EXTRA_COLUMNS - new Set([...columnNames, ...wanted.keys()]).size;
  const fitting = others.filter((column) => !isStored(column)).slice(0, Math.max(room, 0));
  const kept = others.filter((column) => isStored(column) || fitting.includes(column));
  return [...read, ...kept.map(({ heading }) => ({ heading, name: heading }))];
}
