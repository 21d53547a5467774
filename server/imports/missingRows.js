import { markRowsDeleted, markRowsInvalid, rowsWithOtherKeys } from '../databases/changeRows.js';
import { NO_LONGER_LISTED } from '../databases/mergeRows.js';
import { countRows } from '../databases/rowQueries.js';

const SAMPLE_SIZE = 5;

/** The stored rows that a file lacks, as `{ count, sample }`. A line that was skipped is not lacking. */
export async function findMissingRows(db, database, survey) {
  if (database.rowCount === 0) return { count: 0, sample: [] };
  return countRows(db, database.id, notInFile(survey), SAMPLE_SIZE);
}

/** Keeps, invalidates or deletes the rows that a file lacks, and resolves to their number. */
export async function settleMissingRows(db, database, survey, choice) {
  const { count } = await findMissingRows(db, database, survey);
  if (count === 0) return 0;
  if (choice === 'invalid') {
    await markRowsInvalid(db, database.id, notInFile(survey), NO_LONGER_LISTED);
  }
  if (choice === 'delete') await markRowsDeleted(db, database.id, notInFile(survey));
  return count;
}

function notInFile({ lines, otherLines, skippedKeys }) {
  return rowsWithOtherKeys([...lines.keys(), ...otherLines.keys(), ...skippedKeys]);
}
