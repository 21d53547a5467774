import { isAdmin } from '@scanstead/core/common/roles.js';
import { countOf } from '@scanstead/core/common/text.js';
import {
  newPasswordSchema,
  newUserSchema,
  userSchema,
  usersSchema,
} from '@scanstead/core/schemas/user.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { requestDeletionOf } from '../account/requestDeletion.js';
import { useUsernameForm } from '../account/takeBackAddress.js';
import { ROLE_LABELS } from '../labels.js';
import { changedFields, useChange, useRead } from './calls.js';
import { optionsFrom, optionsNaming, shownFields } from './fields.js';
import { useActiveServices } from './services.js';
import { userWords } from './words/users.js';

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

const USERNAME_FIELD = {
  type: 'email',
  name: 'username',
  label: 'Username or e-mail',
  hint: 'With an e-mail address they can reset a forgotten password.',
};
const FIRST_PASSWORD = { label: 'Password', hint: 'At least 8 characters.' };
const NEW_PASSWORD = {
  label: 'New password',
  hint: 'Leave it empty to keep the password. A new one signs them out.',
};

const editedUserSchema = newUserSchema.extend({
  password: z.preprocess((typed) => typed || undefined, newPasswordSchema.optional()),
});

export function useUsers() {
  return useRead('/users', { schema: usersSchema, select: ({ users }) => users });
}

/**
 * Edits `user`, or without one creates a user. `fields` holds only the username, so that the way to take
 * an address back can stand between it and the `otherFields`. A change by which administrators shut
 * themselves out waits for the `confirmation`, which holds the props of a ConfirmDialog.
 */
export function useUserForm(user, { isSelf, onSaved }) {
  const [unconfirmed, setUnconfirmed] = useState(null);
  const save = useChange((api, values) => saveUser(api, user, values), onSaved);
  const form = useUsernameForm({
    usernameField: 'username',
    schema: user ? editedUserSchema : newUserSchema,
    defaultValues: { ...(user ?? NEW_USER), password: '' },
    async onSubmit(values) {
      const question = isSelf && questionAboutSelf(values);
      if (question) setUnconfirmed({ question, values });
      else await save.mutateAsync(values);
    },
  });

  const close = () => setUnconfirmed(null);
  const onError = ({ message }) => form.setError('root', { message });
  const confirmation = {
    ...unconfirmed?.question,
    visible: unconfirmed !== null,
    busy: save.isPending,
    onConfirm: () => save.mutate(unconfirmed.values, { onError, onSettled: close }),
    onCancel: close,
  };
  const otherFields = useOtherFields(user, form.control);
  return { ...form, fields: [USERNAME_FIELD], otherFields, confirmation };
}

function saveUser(api, user, values) {
  if (!user) return api.post('/users', values, { schema: userSchema });
  return api.patch(`/users/${user.id}`, changedFields(user, values), { schema: userSchema });
}

function questionAboutSelf(values) {
  if (values.status === 'disabled') return userWords.disableSelf;
  return isAdmin(values) ? null : userWords.demoteSelf;
}

function useOtherFields(user, control) {
  const services = useActiveServices();
  const role = useWatch({ control, name: 'role' });

  return shownFields(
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
}

export function useUserDeletion(user, onDeleted) {
  return useChange((api) => requestDeletionOf(api, user), onDeleted);
}

/** The services that the user can scan with, named if they are few, or '' until they have loaded. */
export function servicesText(user, services) {
  if (isAdmin(user)) return 'All services';
  if (!services) return '';
  const assigned = services.filter(({ id }) => user.serviceIds.includes(id));
  if (assigned.length > MOST_SERVICES_NAMED) return countOf(assigned.length, 'service');
  return assigned.map(({ name }) => name).join(', ') || 'No services';
}
