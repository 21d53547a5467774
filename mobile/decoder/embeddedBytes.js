/** A file that build.js put into the page. */
export function embeddedBytes(id) {
  const binary = atob(document.getElementById(id).textContent);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}
