/**
 * Compares what operators saw, what phones hold and what the server holds. Each list under `breaches`
 * names the scans or tickets that break the promise.
 */
export function audit({ shown, onPhones, onServer }) {
  const stored = new Map(onServer.map((scan) => [scan.id, scan]));
  const savedIds = new Set(onPhones.map(({ id }) => id));
  const admissions = [...admissionsByTicket(onServer)];
  const doubles = admissions.filter(([, scans]) => scans.length > 1);
  const idsWhere = (entries, isBreach) => [...entries].filter(isBreach).map(([id]) => id);

  return {
    figures: {
      shown: shown.size,
      stored: onServer.length,
      decidedOffline: onServer.filter(({ offline }) => offline).length,
      ticketsLetInTwice: doubles.length,
      flagged: onServer.filter(({ conflict }) => conflict).length,
    },
    breaches: {
      lost: [...new Set([...shown.keys(), ...savedIds])].filter((id) => !stored.has(id)),
      surplus: onServer.filter((scan) => !savedIds.has(scan.id) || stored.get(scan.id) !== scan),
      unsynced: onPhones.filter((scan) => scan.sync_state !== 'synced'),
      otherResult: idsWhere(shown, ([id, { result }]) => stored.get(id)?.result !== result),
      undoLost: idsWhere(shown, ([id, { undone }]) => undone && !stored.get(id)?.voided),
      unnoticed: idsWhere(
        doubles,
        ([, scans]) => scans.filter(({ conflict }) => !conflict).length > 1,
      ),
    },
  };
}

function admissionsByTicket(scans) {
  const byTicket = new Map();
  for (const scan of scans.filter(({ result, voided }) => result === 'valid' && !voided)) {
    byTicket.set(scan.value, [...(byTicket.get(scan.value) ?? []), scan]);
  }
  return byTicket;
}
