import { useOrganisation, useOrganisationForm } from '@scanstead/client/account/organisation.js';
import { router } from 'expo-router';
import { StepField, Submit } from '../../components/account/fields.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Loaded } from '../../components/EmptyState.js';
import { ListRow, SwitchRow } from '../../components/ListRow.js';
import { ListSection } from '../../components/ListSection.js';
import { showNotice } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
import { AS_TYPED } from '../../components/TextField.js';
import { PaletteProvider } from '../../contexts/PaletteContext.js';
import { strings } from '../../locales/index.js';

const { organisation: words, sso } = strings.account;

export function OrganisationScreen() {
  const query = useOrganisation();
  if (query.data) return <Editor organisation={query.data} />;
  return (
    <Screen title={words.title}>
      <Loaded query={query} />
    </Screen>
  );
}

/** The screen takes on the colour as it is typed. */
function Editor({ organisation }) {
  const form = useOrganisationForm(organisation, () => showNotice(words.saved));
  const setBranded = (isBranded) => form.setValue('isBranded', isBranded, { shouldDirty: true });

  return (
    <PaletteProvider accent={form.color}>
      <Screen title={words.title} footer={<Submit form={form} label={words.save} />}>
        <StepField form={form} name="name" label={words.name} next="timeZone" />
        <StepField
          form={form}
          name="timeZone"
          label={words.timeZone}
          hint={words.timeZoneHint}
          {...AS_TYPED}
        />
        <ListSection>
          <SwitchRow
            icon="color-palette-outline"
            label={words.branded}
            description={words.brandedHint}
            value={form.isBranded}
            onChange={setBranded}
          />
        </ListSection>
        {form.isBranded ? <BrandFields form={form} /> : null}
        <ListSection>
          <ListRow
            icon="key-outline"
            label={sso.title}
            description={sso.lead}
            onPress={() => router.navigate('/manage/organisation/sso')}
          />
        </ListSection>
        <DiscardGuard when={form.isDirty} />
      </Screen>
    </PaletteProvider>
  );
}

function BrandFields({ form }) {
  return (
    <>
      <StepField form={form} name="brand.name" label={words.brandName} next="brand.color" />
      <StepField
        form={form}
        name="brand.color"
        label={words.color}
        hint={words.colorHint}
        next="brand.logoUrl"
        code
      />
      <StepField
        form={form}
        name="brand.logoUrl"
        label={words.logoUrl}
        hint={words.logoHint}
        inputMode="url"
        {...AS_TYPED}
      />
    </>
  );
}
