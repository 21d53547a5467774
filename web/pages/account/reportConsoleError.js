import { sendDiagnostic } from '@scanstead/client/account/sendDiagnostic.js';
import { createApi } from '@scanstead/client/api.js';
import { version } from '../../package.json';

const api = createApi({ baseUrl: '/', getToken: () => null });

export function reportConsoleError(error) {
  return sendDiagnostic(api, { platform: 'web', appVersion: version }, error);
}
