const WANTED = `service_id = $serviceId and code in (select value from json_each($codes))
  and scanned_at >= $since and ($runId is null or run_id = $runId)`;

/** These codes' accepted, unvoided scans: this phone's own, and those downloaded from others. */
export async function findEarlierScans(db, { serviceId, since, runId }, codes) {
  const rows = await db.getAllAsync(
    `select body from scans indexed by scans_by_code where counts_as_use and ${WANTED}
     union all select body from others_scans where ${WANTED}`,
    { $serviceId: serviceId, $codes: JSON.stringify(codes), $since: since, $runId: runId },
  );
  return rows.map(({ body }) => JSON.parse(body));
}

export async function applyAcceptedScans(db, serviceId, generation, scans) {
  await db.runAsync(
    `insert or replace into others_scans (service_id, generation, code, id, run_id, scanned_at, body)
     select ?, ?, value ->> 'code', value ->> 'id', value ->> 'runId', value ->> 'scannedAt', value
     from json_each(?) as given
     where not exists (select 1 from scans where scans.id = given.value ->> 'id')`,
    [serviceId, generation, JSON.stringify(scans.filter(({ counts }) => counts))],
  );
  const withdrawn = scans.filter(({ counts }) => !counts);
  if (withdrawn.length > 0) await withdraw(db, withdrawn);
}

/** Also voids colleagues' scans on this phone, which an operator's feed of own scans leaves out. */
async function withdraw(db, scans) {
  await db.runAsync(
    "delete from others_scans where id in (select value ->> 'id' from json_each(?))",
    [JSON.stringify(scans)],
  );
  await db.runAsync(
    `update scans set counts_as_use = 0, body = json_set(body, '$.voided', given.value -> 'voided')
     from json_each(?) as given where scans.id = given.value ->> 'id'`,
    [JSON.stringify(scans.filter(({ voided }) => voided))],
  );
}

export async function deleteAcceptedScansBefore(db, serviceId, generation) {
  await db.runAsync('delete from others_scans where service_id = ? and generation < ?', [
    serviceId,
    generation,
  ]);
}
