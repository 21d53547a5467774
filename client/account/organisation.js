import {
  colorSchema,
  organisationChangesSchema,
  organisationSchema,
  ssoSettingsSchema,
  ssoStateSchema,
} from '@scanstead/core/schemas/organisation.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { changedFields, UNCACHED, useChange, useRead } from '../admin/calls.js';
import { DEFAULT_ACCENT } from '../palette.js';
import { useSubmitForm } from '../useSubmitForm.js';

const SSO = '/organisation/sso';
const ORGANISATION_REPLY = { schema: organisationSchema };
const SSO_REPLY = { schema: ssoStateSchema };

const organisationFormSchema = z.preprocess(
  ({ isBranded, brand, ...rest }) => ({ ...rest, brand: isBranded ? brand : null }),
  organisationChangesSchema,
);

export function useOrganisation() {
  return useRead('/organisation', { ...ORGANISATION_REPLY, ...UNCACHED });
}

/** Besides the form: whether the brand's fields are in use, and its `color` once that is one. */
export function useOrganisationForm(organisation, onSaved) {
  const save = useChange(
    (api, values) =>
      api.patch('/organisation', changedFields(organisation, values), ORGANISATION_REPLY),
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
  return useRead(SSO, { ...SSO_REPLY, ...UNCACHED });
}

/** The form for single sign-on, and the two changes that a saved `connection` allows. */
export function useSsoSettings(connection, onSaved) {
  const save = useChange((api, values) => api.post(SSO, values, SSO_REPLY), showSaved);
  const prove = useChange((api) => api.post(`${SSO}/prove`, {}, SSO_REPLY));
  const remove = useChange((api) => api.delete(SSO, SSO_REPLY), showSaved);
  const form = useSubmitForm({
    schema: ssoSettingsSchema,
    defaultValues: ssoValuesOf(connection),
    onSubmit: (values) => save.mutateAsync(values).then(onSaved),
  });

  function showSaved(reply) {
    form.reset(ssoValuesOf(reply.connection));
    prove.reset();
  }
  return { form, prove, remove };
}

function ssoValuesOf(connection) {
  return {
    domain: connection?.domain ?? '',
    metadataUrl: connection?.metadataUrl ?? '',
    metadataXml: connection?.metadataXml ?? '',
  };
}
