import { newAdmin } from '../support/callers.js';
import { importCsv } from '../support/dataFlow.js';

/** Gives each test a database of its own in one organisation, empty or made for a use. */
export function listMaker(server) {
  let admin;

  return async function newList(use) {
    admin ??= await newAdmin(server);
    const id = use
      ? (await admin.post('/services/from-use', { use })).databaseId
      : (await admin.post('/databases', { name: 'Tickets' })).id;
    const search = (params) => admin.get(`/databases/${id}/search`, { params });
    return {
      admin,
      id,
      search,
      import: (file, params) => importCsv(admin, id, file, params),
      save: (values, params) => admin.post(`/databases/${id}/values`, { values }, { params }),
      rows: async () => (await search()).values,
    };
  };
}
