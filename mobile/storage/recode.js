import { canonicalCode } from '@scanstead/core/verdict/matching.js';

/** Starts with a bracket, holds a separator, or has at either end what may be white space. */
const mayChange = (column) =>
  `${column} glob '[](]*' or instr(${column}, char(29))
   or ${column} glob '[^!-~]*' or ${column} glob '*[^!-~]'`;

/** A migration: stores scans and rows under codes without white space or GS1's punctuation. */
export async function recode(db) {
  const codes = await db.getAllAsync(
    `select code from scans where ${mayChange('code')}
     union select code from others_scans where ${mayChange('code')}
     union select key from list_rows where ${mayChange('key')}`,
  );
  await db.execAsync('create temporary table recoded (old_code text primary key, new_code text)');
  await db.runAsync('insert into recoded select value ->> 0, value ->> 1 from json_each(?)', [
    JSON.stringify(codes.map(({ code }) => [code, canonicalCode(code)])),
  ]);
  await db.execAsync(`
    update scans set code = new_code, body = json_set(body, '$.code', new_code)
      from recoded where code = old_code;
    update others_scans set code = new_code, body = json_set(body, '$.code', new_code)
      from recoded where code = old_code;
    -- Of two rows that are now one code, an invalid one is kept.
    update or replace list_rows set key = new_code
      from recoded where key = old_code and body ->> 'status' = 'invalid';
    update or ignore list_rows set key = new_code from recoded where key = old_code;
    delete from list_rows where key in (select old_code from recoded where old_code <> new_code);
    drop table recoded;
  `);
}
