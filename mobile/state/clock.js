/** The time by the server's clock, in ISO 8601. */
export function correctedNow({ device, preferences }) {
  return new Date(device.now() + preferences.getState().clockOffsetMs).toISOString();
}

/**
 * The server read its clock between `sentAt` and now. An offset that agrees with that is kept, so a
 * slow reply cannot make the phone's times jump.
 */
export async function learnClockOffset({ device, preferences }, sentAt, serverTime) {
  const least = Date.parse(serverTime) - device.now();
  const most = Date.parse(serverTime) - sentAt;
  const { clockOffsetMs } = preferences.getState();
  if (clockOffsetMs >= least && clockOffsetMs <= most) return;
  await preferences.setState({ clockOffsetMs: Math.round((least + most) / 2) });
}
