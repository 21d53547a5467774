/** Hands a Blob or text to the browser as a download. */
export function saveFile(contents, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what the API answers at `path`. A large file may take as long as it needs. */
export async function saveDownload(api, { path, params, fileName }) {
  saveFile(await api.get(path, { params, responseType: 'blob', timeout: 0 }), fileName);
}
