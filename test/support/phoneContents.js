/** All that a test phone holds in SQLite and AsyncStorage, and the names of its files, as one text. */
export async function contentsOf({ phone, device }) {
  const contents = [device.mediaFiles.listNames()];
  const tables = await phone.db.getAllAsync("select name from sqlite_schema where type = 'table'");
  for (const { name } of tables) contents.push(await phone.db.getAllAsync(`select * from ${name}`));
  for (const store of ['account', 'preferences', 'known']) {
    contents.push(await device.keyValues.getItem(store));
  }
  return JSON.stringify(contents);
}
