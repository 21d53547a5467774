import { isAdmin } from '@scanstead/core/roles.js';
import { newPasswordSchema, newUserSchema } from '@scanstead/core/schemas/user.js';
import { countOf } from '@scanstead/core/text.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ROLE_LABELS } from '../labels.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { changedFields, useChange, useRead } from './calls.js';
import { optionsFrom, optionsNaming, shownFields } from './fields.js';
import { useActiveServices } from './services.js';

const MOST_SERVICES_NAMED = 3;

const NEW_USER = {
  username: '',
  displayName: '',
  role: 'operator',
  status: 'active',
  serviceIds: [],
};

const ROLES = optionsFrom(ROLE_LABELS, {
  operator: 'Scans with the services that you assign',
  admin: 'Uses every service and manages everything',
});
const STATUSES = optionsFrom(
  { active: 'Active', disabled: 'Disabled' },
  { disabled: 'Is signed out and cannot sign in. Their scans stay' },
);

const FIRST_PASSWORD = { label: 'Password', hint: 'At least 8 characters.' };
const NEW_PASSWORD = {
  label: 'New password',
  hint: 'Leave it empty to keep the password. A new one signs them out.',
};

const editedUserSchema = newUserSchema.extend({
  password: z.preprocess((typed) => typed || undefined, newPasswordSchema.optional()),
});

export function useUsers() {
  return useRead('/users', { select: ({ users }) => users });
}

/** Edits `user`, or without one creates a user. */
export function useUserForm(user, onSaved) {
  const services = useActiveServices();
  const save = useChange(
    (api, values) =>
      user
        ? api.patch(`/users/${user.id}`, changedFields(user, values))
        : api.post('/users', values),
    onSaved,
  );
  const form = useSubmitForm({
    schema: user ? editedUserSchema : newUserSchema,
    defaultValues: { ...(user ?? NEW_USER), password: '' },
    onSubmit: save.mutateAsync,
  });
  const role = useWatch({ control: form.control, name: 'role' });

  const fields = shownFields(
    {
      type: 'email',
      name: 'username',
      label: 'Username or e-mail',
      hint: 'With an e-mail address they can reset a forgotten password.',
    },
    { type: 'text', name: 'displayName', label: 'Name (optional)' },
    { type: 'password', name: 'password', ...(user ? NEW_PASSWORD : FIRST_PASSWORD) },
    { type: 'select', name: 'role', label: 'Role', options: ROLES },
    role === 'operator' && {
      type: 'several',
      name: 'serviceIds',
      label: 'Assigned services',
      placeholder: 'No services',
      hint: services.error?.message,
      options: optionsNaming(services.data),
    },
    user && { type: 'select', name: 'status', label: 'Status', options: STATUSES },
  );
  return { ...form, fields };
}

/** The services that the user can scan with, named if they are few, or '' until they have loaded. */
export function servicesText(user, services) {
  if (isAdmin(user)) return 'All services';
  if (!services) return '';
  const assigned = services.filter(({ id }) => user.serviceIds.includes(id));
  if (assigned.length > MOST_SERVICES_NAMED) return countOf(assigned.length, 'service');
  return assigned.map(({ name }) => name).join(', ') || 'No services';
}
