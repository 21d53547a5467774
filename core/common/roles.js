export function isAdmin(user) {
  return user.role === 'admin';
}

/** Whether the user may see, send or change the work of this author in their organisation. */
export function mayActFor(user, authorId) {
  return isAdmin(user) || user.id === authorId;
}

/** Whether the user may scan with this service of their organisation now. */
export function mayUseService(user, service) {
  return !service.archived && (isAdmin(user) || user.serviceIds.includes(service.id));
}
