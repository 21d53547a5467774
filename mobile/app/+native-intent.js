/** Android also hands the router the address that ends a sign-in in the browser. It names no screen. */
export function redirectSystemPath({ path, initial }) {
  if (!path.includes('://signed-in')) return path;
  return initial ? '/' : null;
}
