export function captureParts() {
  return {};
}
