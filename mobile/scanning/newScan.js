import { storableText } from '@scanstead/core/common/text.js';

/** A read as a scan that has no verdict yet. `time` is from `timeOfScan`. */
export function newScan(phone, { service, mode, place, runId, input, note }, read, time) {
  const { user } = phone.account.getState();
  const { deviceId, station } = phone.preferences.getState();
  return {
    id: phone.device.newId(),
    orgId: user.orgId,
    serviceId: service.id,
    userId: user.id,
    username: user.username,
    value: storableText(read.value),
    symbology: read.symbology ?? 'unknown',
    gs1: read.gs1 ?? null,
    captureType: read.captureType,
    mode,
    ...time,
    deviceId,
    station,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    accuracyM: place?.accuracyM ?? null,
    runId: runId ?? null,
    input: input ?? {},
    note: note ?? '',
    answers: [],
    answeredAt: null,
    recordedAnyway: false,
    voided: null,
  };
}
