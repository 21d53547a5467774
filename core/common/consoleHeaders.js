/** The console sends these with each request, and the server then lets its token lapse sooner. */
export const CONSOLE_HEADERS = { 'scanstead-client': 'console' };

export function isFromConsole(headers) {
  return headers['scanstead-client'] === 'console';
}
