import { useMutation } from '@tanstack/react-query';
import { usePhone } from '../../contexts/PhoneContext.js';

/** A mutation that takes `{ path, params, fileName }` and hands that file to the share sheet. */
export function useShareDownload() {
  const { device, account } = usePhone();

  function share({ path, params = {}, fileName }) {
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
    return device.files.shareDownload({
      url: `${device.serverUrl.replace(/\/$/, '')}${path}?${query}`,
      headers: { authorization: `Bearer ${account.getState().token}` },
      fileName,
    });
  }
  return useMutation({ mutationFn: share });
}
