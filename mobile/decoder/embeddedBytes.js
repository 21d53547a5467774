/** A file that build.js put into the page. It is taken out to free its memory, so ask only once. */
export function embeddedBytes(id) {
  const file = document.getElementById(id);
  const bytes = new Uint8Array(Number(file.dataset.size));
  let filled = 0;
  for (const { firstChild: part } of file.children) {
    const binary = atob(part.data);
    copyInto(bytes.subarray(filled), binary);
    filled += binary.length;
    part.data = '';
  }
  return bytes;
}

export function bytesOf(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  copyInto(bytes, binary);
  return bytes;
}

function copyInto(bytes, binary) {
  for (let at = 0; at < binary.length; at += 1) bytes[at] = binary.charCodeAt(at);
}
