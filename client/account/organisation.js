import {
  colorSchema,
  organisationChangesSchema,
  ssoSettingsSchema,
} from '@scanstead/core/schemas/organisation.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { changedFields, UNCACHED, useChange, useRead } from '../admin/calls.js';
import { DEFAULT_ACCENT } from '../palette.js';
import { useSubmitForm } from '../useSubmitForm.js';

const SSO = '/organisation/sso';

const organisationFormSchema = z.preprocess(
  ({ isBranded, brand, ...rest }) => ({ ...rest, brand: isBranded ? brand : null }),
  organisationChangesSchema,
);

export function useOrganisation() {
  return useRead('/organisation', UNCACHED);
}

/** Besides the form: whether the brand's fields are in use, and its `color` once that is one. */
export function useOrganisationForm(organisation, onSaved) {
  const save = useChange(
    (api, values) => api.patch('/organisation', changedFields(organisation, values)),
    onSaved,
  );
  const form = useSubmitForm({
    schema: organisationFormSchema,
    defaultValues: formValuesOf(organisation),
    onSubmit: async (values) => form.reset(formValuesOf(await save.mutateAsync(values))),
  });
  const [isBranded, typedColor] = useWatch({
    control: form.control,
    name: ['isBranded', 'brand.color'],
  });
  return { ...form, isBranded, color: colorSchema.safeParse(typedColor).data };
}

function formValuesOf({ name, timeZone, brand }) {
  return {
    name,
    timeZone,
    isBranded: brand !== null,
    brand: { name, color: DEFAULT_ACCENT, ...brand, logoUrl: brand?.logoUrl ?? '' },
  };
}

export function useSso() {
  return useRead(SSO, UNCACHED);
}

/** The form for single sign-on, and the two changes that a saved `connection` allows. */
export function useSsoSettings(connection) {
  const save = useChange((api, values) => api.post(SSO, values), showSaved);
  const prove = useChange((api) => api.post(`${SSO}/prove`));
  const remove = useChange((api) => api.delete(SSO), showSaved);
  const form = useSubmitForm({
    schema: ssoSettingsSchema,
    defaultValues: ssoValuesOf(connection),
    onSubmit: save.mutateAsync,
  });

  function showSaved(reply) {
    form.reset(ssoValuesOf(reply.connection));
    prove.reset();
  }
  return { form, prove, remove };
}

function ssoValuesOf(connection) {
  return { domain: connection?.domain ?? '', metadataUrl: connection?.metadataUrl ?? '' };
}
