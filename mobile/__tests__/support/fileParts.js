export function fileParts() {
  return {};
}
