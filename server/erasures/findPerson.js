import { possibleCodes } from '@scanstead/core/verdict/matching.js';
import { listDatabases } from '../databases/queries.js';
import { findCodesWithoutStalling } from '../scans/slowPatterns.js';
import { listServices } from '../services/queries.js';
import { findRowsOfPerson, findScansOfPerson, listCodesAround } from './findQueries.js';

const BY_WHOLE_VALUE = { matchOn: 'value' };

/**
 * The groups within which a code means one thing: each database with its services, and each service
 * without one. A group is `{ id, names, databaseId, services }`.
 */
export async function listGroups(db, orgId) {
  const services = await listServices(db, orgId);
  const withDatabase = (await listDatabases(db, orgId)).map(({ id, name }) => {
    const its = services.filter(({ databaseId }) => databaseId === id);
    const names = distinct([...its.map((service) => service.name), name]);
    return { id, names, databaseId: id, services: its };
  });
  const alone = services
    .filter(({ databaseId }) => !databaseId)
    .map((service) => ({
      id: service.id,
      names: [service.name],
      databaseId: null,
      services: [service],
    }));
  return [...withDatabase, ...alone];
}

/**
 * One person's `rows`, `scans` and `codes` in a group. A person can have several codes: rows joined
 * by `sameAs` and, among leads, badges with the same contact, which is an e-mail address or a name
 * with its phone number. So each code and contact that comes up is looked for in its turn.
 */
export async function findPerson(db, group, value) {
  const areLeads = group.services.some(({ matchOn }) => matchOn === 'contact');

  async function lookFor(codes) {
    const contacts = areLeads ? codes.map((code) => code.toLowerCase()) : [];
    const rows = await findRowsOfPerson(db, group, { codes, contacts });
    const scans = await findScansOfPerson(db, group, { value, codes, contacts });

    const ownValues = distinct([
      ...contacts.filter((contact) => contact.includes('@')),
      ...rows.flatMap((row) => [row.value, row.sameAs]),
      ...scans.filter((scan) => scan.hasContact || isSameTag(scan, value)).map(({ code }) => code),
      ...(areLeads ? [...rows, ...scans].flatMap((found) => found.contacts) : []),
      ...(await formerCodes(db, group, codes)),
    ]);
    const allCodes = distinct([...codes, ...(await codesOf(ownValues, group))]);
    return allCodes.length > codes.length ? lookFor(allCodes) : { rows, scans, codes };
  }

  return lookFor(await codesOf([value], group));
}

/** A tag's scan has its row's spelling of the id as its code. */
function isSameTag({ code, captureType }, value) {
  return possibleCodes({ value, captureType }, BY_WHOLE_VALUE).includes(code);
}

/** A scan made before its service matched on a part of the value may still have all of it as its code. */
async function formerCodes(db, group, codes) {
  const former = [];
  for (const longer of await listCodesAround(db, group, codes)) {
    const parts = await codesOf([longer], group);
    if (parts.some((part) => codes.includes(part))) former.push(longer);
  }
  return former;
}

function distinct(texts) {
  return [...new Set(texts)].filter(Boolean);
}

/** Each value as it is written, and every code that a service of the group would make of it. */
async function codesOf(values, { services }) {
  const lookUps = [BY_WHOLE_VALUE, ...services].flatMap((service) =>
    values.map((value) => ({ value, service })),
  );
  const codes = await findCodesWithoutStalling(lookUps);
  return distinct([...values, ...codes.flat()]);
}
