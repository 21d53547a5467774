import { isAdmin } from '@scanstead/core/common/roles.js';

/** A condition for the work that a user may see and send: their own, or as an admin anyone's. */
export const VISIBLE_TO_USER = 'org_id = $orgId and ($isAdmin or user_id = $userId)';

export function userParams(user) {
  return { $orgId: user.orgId, $userId: user.id, $isAdmin: isAdmin(user) ? 1 : 0 };
}
