export function accountParts() {
  return {};
}
