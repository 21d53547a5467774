import { on } from 'node:events';
import { promisify } from 'node:util';
import { MAX_IMPORT_ROWS, MAX_UNPACKED_WORKBOOK_BYTES } from '@scanstead/core/common/limits.js';
import { TOP_LINES } from '@scanstead/core/schemas/import.js';
import yauzl from 'yauzl';
import { Refusal, tooLarge } from '../../errors.js';
import { tooManyRows, unreadableWorkbook } from './refusals.js';

const END_OF_FILLED_ROW = '</c></row>';

/** Refuses a workbook that is past a limit, in a small part of the time that reading it would take. */
export async function checkWorkbookSize(bytes) {
  try {
    const zip = await promisify(yauzl.fromBuffer)(bytes);
    const openPart = promisify(zip.openReadStream.bind(zip));
    let size = 0;
    for await (const [part] of on(zip, 'entry', { close: ['end'] })) {
      size += part.uncompressedSize;
      if (size > MAX_UNPACKED_WORKBOOK_BYTES) throw tooLargeUnpacked();
      await checkRowCount(await openPart(part));
    }
  } catch (error) {
    throw error instanceof Refusal ? error : unreadableWorkbook(error);
  }
}

export function tooLargeUnpacked() {
  return tooLarge('Unpacked, a workbook', MAX_UNPACKED_WORKBOOK_BYTES);
}

/** The stream fails as soon as a part turns out larger than it says. */
async function checkRowCount(stream) {
  let rows = 0;
  for await (const chunk of stream) {
    rows += chunk.toString('latin1').split(END_OF_FILLED_ROW).length - 1;
    if (rows > MAX_IMPORT_ROWS + TOP_LINES) throw tooManyRows();
  }
}
