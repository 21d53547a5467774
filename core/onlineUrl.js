/** The customer's address with `value` added. Its own parameters stay exactly as they were typed. */
export function addressWithValue(onlineUrl, value) {
  const [address] = onlineUrl.split('#');
  const queryStart = address.includes('?') ? address.indexOf('?') : address.length;
  const kept = address
    .slice(queryStart + 1)
    .split('&')
    .filter((parameter) => parameter !== '' && parameter.split('=')[0] !== 'value');
  const query = [...kept, `value=${encodeURIComponent(value)}`].join('&');
  return `${address.slice(0, queryStart)}?${query}`;
}
