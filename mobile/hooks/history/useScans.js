import { mayActFor } from '@scanstead/core/common/roles.js';
import { useAccount } from '../../contexts/PhoneContext.js';
import { listMediaOf } from '../../storage/media.js';
import { findScans } from '../../storage/scans.js';
import { useStored } from '../useStored.js';

/** A query for those of these stored scans that the signed-in user may see. */
export function useScans(ids) {
  const user = useAccount((account) => account.user);
  return useStored(['scans', user.id, user.role, ids], async ({ db }) => {
    const scans = await findScans(db, ids);
    return scans.filter(({ orgId, userId }) => orgId === user.orgId && mayActFor(user, userId));
  });
}

/** How far each photo and signature of a scan has got on its way to the server. */
export function useUploads(scan) {
  return useStored(['uploads', scan.id], ({ db }) => listMediaOf(db, scan.id)).data ?? [];
}
