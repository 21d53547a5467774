import { networkInterfaces } from 'node:os';

export const PORTS = {
  server: process.env.PORT || 3000,
  metro: process.env.METRO_PORT || 8081,
  preview: process.env.PREVIEW_PORT || 8082,
};

/** Where a phone on the same network finds this computer. */
function networkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const outward = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return outward?.address ?? 'localhost';
}

export const ADDRESSES = {
  server: `http://localhost:${PORTS.server}`,
  preview: `http://localhost:${PORTS.preview}`,
  serverFromPhone: `http://${networkAddress()}:${PORTS.server}`,
  metroFromPhone: `http://${networkAddress()}:${PORTS.metro}`,
};
