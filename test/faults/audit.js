import { isStillAccepted } from '@scanstead/core/verdict/results.js';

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
      unsynced: onPhones.filter((scan) => scan.syncState !== 'synced'),
      otherResult: idsWhere(shown, ([id, { result }]) => stored.get(id)?.result !== result),
      undoLost: idsWhere(shown, ([id, { undone }]) => undone && !stored.get(id)?.voided),
      unnoticed: idsWhere(doubles, ([, scans]) => !areLaterEntriesFlagged(scans)),
      flagNotOnPhone: onPhones.filter(({ id, conflict }) => conflict !== stored.get(id)?.conflict),
    },
  };
}

function admissionsByTicket(scans) {
  const byTicket = new Map();
  for (const scan of scans.filter(isStillAccepted)) {
    byTicket.set(scan.value, [...(byTicket.get(scan.value) ?? []), scan]);
  }
  return byTicket;
}

/** `entries` are oldest first. Of two that were made in the same millisecond, either may be the first. */
function areLaterEntriesFlagged(entries) {
  const unflagged = entries.filter(({ conflict }) => !conflict);
  return (
    unflagged.length <= 1 && unflagged.every(({ scannedAt }) => scannedAt === entries[0].scannedAt)
  );
}
