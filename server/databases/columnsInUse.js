import { COLUMNS_OF_ANY_DATABASE } from '@scanstead/core/cells/readCell.js';
import { columnsReadByConditions } from '@scanstead/core/checks/columns.js';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';

/** The names of the columns that a service's use case, checks and questions read. */
export function columnsReadBy(service) {
  const ofUseCase = columnsOfServices([service]).map(({ name }) => name);
  return [...ofUseCase, ...columnsReadByConditions(service)];
}

/** The columns that these services of one database read or show. Operators' phones get no others. */
export function columnsInUse(services) {
  const names = services.flatMap((service) => [...columnsReadBy(service), ...service.cardColumns]);
  return [...new Set([...COLUMNS_OF_ANY_DATABASE, ...names])].sort();
}
