/** A scan's or run's picture as a data: address, since an image element cannot send the token. */
export async function fetchPicture(api, ownerId, questionId, options) {
  const path = `/media/${encodeURIComponent(ownerId)}/${encodeURIComponent(questionId)}`;
  const blob = await api.get(path, { responseType: 'blob', timeout: 0, ...options });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
