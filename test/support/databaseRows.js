import { newAdmin } from './callers.js';
import { importCsv } from './dataFlow.js';

/** Gives each test a database of its own in one organisation, empty or made for a use case. */
export function listMaker(server) {
  let admin;

  return async function newDatabase(useCaseId) {
    admin ??= await newAdmin(server);
    const service = useCaseId && (await admin.post('/services/from-use', { use: useCaseId }));
    const id = service?.databaseId ?? (await admin.post('/databases', { name: 'Tickets' })).id;
    const search = (params) => admin.get(`/databases/${id}/search`, { params });
    const importFile = (file, { mapping, ...params } = {}) =>
      importCsv(admin, id, file, { ...params, mapping: mapping && JSON.stringify(mapping) });
    return {
      admin,
      id,
      service,
      search,
      import: importFile,
      preview: (file, params) => importFile(file, { ...params, preview: true }),
      save: (values, params) => admin.post(`/databases/${id}/values`, { values }, { params }),
      rows: async () => (await search()).values,
    };
  };
}
