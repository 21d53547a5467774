export function UseCardBody() {
  return null;
}
