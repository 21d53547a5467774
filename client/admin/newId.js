/** An id that a form can use before the server has seen it. Hermes has no `crypto`. */
export function newId() {
  return `${Date.now()}-${String(Math.random()).slice('0.'.length)}`;
}
