import { hash } from 'node:crypto';

export const MAX_DIAGNOSTICS = 1_000;

/** Counts a fault that is known, and makes room for a new one by dropping the longest unseen. */
export async function saveDiagnostic(db, diagnostic, now) {
  const { platform, appVersion, errorName, frames, issues } = diagnostic;
  const fault = [platform, appVersion, errorName, frames, issues];
  await db.query(
    `insert into diagnostics
       (platform, app_version, error_name, frames, issues, fingerprint, last_seen_on)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (fingerprint) do update
     set occurrences = diagnostics.occurrences + 1, last_seen_on = $7`,
    [...fault, hash('sha256', JSON.stringify(fault), 'buffer'), now.toISOString()],
  );
  await db.query(
    `delete from diagnostics where fingerprint in
       (select fingerprint from diagnostics order by last_seen_on desc, occurrences desc offset $1)`,
    [MAX_DIAGNOSTICS],
  );
}
