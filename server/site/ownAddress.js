/** This server's address, with no slash at its end, for a link that goes back to the one who asked. */
export function ownAddress({ PUBLIC_URL }, request) {
  return PUBLIC_URL?.replace(/\/$/, '') ?? `${request.protocol}://${request.host}`;
}
