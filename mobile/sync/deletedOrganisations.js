import { deletedOrganisationSchema } from '@scanstead/core/schemas/device.js';
import { dropDownloads } from '../state/feeds.js';
import { storageChanged } from '../state/storageChanged.js';
import { listOrganisationsWithWork, listWorkOf } from '../storage/forgetAccount.js';
import { eraseWork } from './eraseWork.js';

/**
 * Asks about each organisation that this phone has been signed out of, and wipes those that the server
 * says were deleted. Nothing short of that answer wipes anything.
 */
export async function forgetDeletedOrganisations(phone) {
  const last = phone.known.getState().organisation;
  const ids = new Set(await listOrganisationsWithWork(phone.db));
  if (last && !last.isDeleted) ids.add(last.id);
  ids.delete(phone.account.getState().user?.orgId);

  for (const id of ids) {
    const answer = await phone.api.get(`/deleted-organisations/${id}`, {
      schema: deletedOrganisationSchema,
    });
    if (answer.id === id && answer.deleted) await forgetOrganisation(phone, id);
  }
}

export async function forgetOrganisation(phone, orgId) {
  await eraseWork(phone, await listWorkOf(phone.db, orgId));
  const { services, organisation } = phone.known.getState();
  await phone.known.setState({ services: services.filter((service) => service.orgId !== orgId) });

  if (organisation?.id === orgId) {
    await dropDownloads(phone);
    await phone.preferences.setState({ station: '' });
    await phone.known.setState({ organisation: { ...organisation, isDeleted: true } });
  }
  await storageChanged(phone);
}
