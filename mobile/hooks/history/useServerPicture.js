import { fetchPicture } from '@scanstead/client/fetchPicture.js';
import { useQuery } from '@tanstack/react-query';
import { usePhone } from '../../contexts/PhoneContext.js';
import { MEDIA_TIMEOUT_MS } from '../../sync/pushMedia.js';

/**
 * A query for a stored picture as a data address. Given the server's address, Image would keep the
 * picture in a disk cache that outlasts a sign-out or an erasure.
 */
export function useServerPicture(scanId, questionId) {
  const { api } = usePhone();
  return useQuery({
    queryKey: ['picture', scanId, questionId],
    queryFn: ({ signal }) =>
      fetchPicture(api, scanId, questionId, { timeout: MEDIA_TIMEOUT_MS, signal }),
    staleTime: 'static',
    gcTime: 0,
  });
}
