import { isDeepStrictEqual } from 'node:util';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import { changeDatabase } from '../databases/changeDatabase.js';
import { rememberMapping } from '../databases/importMappings.js';
import { mergeRows } from '../databases/mergeRows.js';
import { listServicesUsing } from '../databases/queries.js';
import { Refusal } from '../errors.js';
import { badFile } from './files/refusals.js';
import { listHeadings } from './mapping/headings.js';
import { settleMissingRows } from './missingRows.js';
import { rowsToStore } from './rowsToStore.js';
import { surveyRows } from './surveyRows.js';

/** Merges a file from `openFile` into its database, in one transaction. */
export async function importFile(pool, file, missingChoice) {
  const { table, mapping } = file;
  refuseIfUnclear(file);
  const survey = await surveyRows(file);
  if (survey.lines.size === 0 && missingChoice !== 'keep') {
    throw badFile('No row of this file can be stored, so the stored ones were left as they are.');
  }

  return changeDatabase(pool, file.database, async (db, database) => {
    await refuseIfChanged(db, database, file);
    const { added, updated } = await mergeRows(db, database, rowsToStore(file, survey));
    const missing = await settleMissingRows(db, database, survey, missingChoice);
    if (survey.lines.size > 0 && !table.isDownload) {
      const headings = table.columns.map(({ heading }) => heading);
      await rememberMapping(db, database.id, { ...mapping, headings });
    }
    return { added, updated, missing, skipped: survey.skipped };
  });
}

function refuseIfUnclear({ table, problem, question }) {
  if (problem) throw badFile(problem);
  if (!question) return;
  const advice = 'Nothing was stored. Say so with valueColumn, statusColumn or mapping.';
  throw badFile(`${question} ${advice} ${listHeadings(table.columns)}`);
}

/** The columns were chosen and their cells checked before the database was locked. */
async function refuseIfChanged(db, database, file) {
  const definitions = columnsOfServices(await listServicesUsing(db, database));
  const hasAllColumns = file.database.columnNames.every((name) =>
    database.columnNames.includes(name),
  );
  if (hasAllColumns && isDeepStrictEqual(definitions, file.definitions)) return;
  const message = "This database's columns or services changed just now. Import the file again.";
  throw new Refusal(409, 'services_changed', message);
}
