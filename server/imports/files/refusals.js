import { MAX_IMPORT_ROWS } from '@scanstead/core/common/limits.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { Refusal } from '../../errors.js';

export function badFile(message, cause) {
  return Object.assign(new Refusal(400, 'bad_file', message), { cause });
}

export function tooManyRows() {
  const message = `A file can have at most ${formatCount(MAX_IMPORT_ROWS)} rows. Split it, and import each part.`;
  return new Refusal(413, 'too_many_rows', message);
}

export function unreadableWorkbook(cause) {
  const message = 'This workbook cannot be read. Save it again, as XLSX or as "CSV UTF-8".';
  return badFile(message, cause);
}
