export const PHOTO = { id: 'photo', type: 'photo', prompt: 'Photo', askAt: 'request' };

export const erase = (admin, value, fields) => admin.post('/erasures', { value, ...fields });
export const valuesScanned = async (admin) =>
  (await admin.get('/scans')).scans.map(({ value }) => value).sort();
export const valuesListed = async (admin, { databaseId }) =>
  (await admin.get(`/databases/${databaseId}/values`)).values.map(({ value }) => value);

export async function picturesKept(server, { organisation }) {
  const { rows } = await server.db.query('select from media_files where org_id = $1', [
    organisation.id,
  ]);
  return rows.length;
}
