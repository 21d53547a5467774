import { NODATA, NOTFOUND } from 'node:dns';
import { minutesAfter } from '@scanstead/core/common/days.js';
import { newSecret } from '../auth/secrets.js';
import { found, invalidField, Refusal } from '../errors.js';
import { readMetadata, readMetadataXml } from './metadata.js';
import { findConnection, markProved, updateProvider, upsertConnection } from './queries.js';

const METADATA_FRESH_MINUTES = 60;

export async function saveConnection({ pool, callCustomer, now }, orgId, settings) {
  const { metadataUrl, metadataXml } = settings;
  const { provider, problem } = metadataUrl
    ? await readMetadata(callCustomer, metadataUrl)
    : readMetadataXml(metadataXml);
  if (problem) throw invalidField(metadataUrl ? 'metadataUrl' : 'metadataXml', problem);
  const txtRecord = `scanstead-verification=${newSecret()}`;
  await upsertConnection(pool, { ...settings, orgId, provider, txtRecord }, now());
}

export async function proveDomain({ pool, resolveTxt }, orgId) {
  const connection = found(await findConnection(pool, orgId), 'connection');
  const { domain, txtRecord } = connection;
  const records = await lookUpRecords(resolveTxt, domain);
  if (!records.includes(txtRecord)) {
    const message = `The TXT record was not found on ${domain}. A new record can take some hours to appear.`;
    throw new Refusal(409, 'record_not_found', message);
  }

  await markProved(pool, connection, records).catch((error) => {
    if (error.constraint !== 'domain_has_one_owner') throw error;
    const message = `Another organisation signs in with ${domain}. Remove its TXT record first.`;
    throw new Refusal(409, 'domain_taken', message);
  });
}

async function lookUpRecords(resolveTxt, domain) {
  try {
    return (await resolveTxt(domain)).map((chunks) => chunks.join(''));
  } catch ({ code }) {
    if (code === NODATA) return [];
    if (code === NOTFOUND) {
      throw new Refusal(
        409,
        'record_not_found',
        `DNS does not know ${domain}. Check its spelling.`,
      );
    }
    throw new Refusal(502, 'dns_failed', `${domain} could not be looked up (${code}). Try again.`);
  }
}

/** Providers change their keys, so an address is read again. If that fails, the last copy serves. */
export async function freshProvider({ pool, callCustomer, now }, connection) {
  const staleAt = minutesAfter(new Date(connection.readAt), METADATA_FRESH_MINUTES);
  if (!connection.metadataUrl || now() < staleAt) return connection.provider;

  const { provider = connection.provider } = await readMetadata(
    callCustomer,
    connection.metadataUrl,
  );
  await updateProvider(pool, connection, provider, now());
  return provider;
}
