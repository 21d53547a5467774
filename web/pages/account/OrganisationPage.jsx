import { Autocomplete, Button, ColorInput, Group, SimpleGrid } from '@mantine/core';
import { useOrganisation, useOrganisationForm } from '@scanstead/client/account/organisation.js';
import { accountWords } from '@scanstead/client/account/words.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { Form, FormField, FormSwitch } from '../../components/Form.jsx';
import { showNotice } from '../../components/notices.js';
import { Page, Section } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { DeletionSection } from './DeletionSection.jsx';
import { SsoSection } from './SsoSection.jsx';

const words = accountWords.organisation;
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

export function OrganisationPage() {
  return (
    <Page title={words.title}>
      <Loaded query={useOrganisation()}>
        {(organisation) => <Sections organisation={organisation} />}
      </Loaded>
    </Page>
  );
}

function Sections({ organisation }) {
  const form = useOrganisationForm(organisation, () => showNotice(words.saved));
  const [isSsoDirty, setIsSsoDirty] = useState(false);
  return (
    <>
      <Details form={form} />
      <SsoSection onDirty={setIsSsoDirty} />
      <DeletionSection />
      <DiscardGuard when={form.isDirty || isSsoDirty} />
    </>
  );
}

function Details({ form }) {
  const { control } = form;
  return (
    <Section title="Details">
      <Form form={form}>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <FormField control={control} name="name" label={words.name} />
          <FormField
            as={Autocomplete}
            data={TIME_ZONES}
            control={control}
            name="timeZone"
            label={words.timeZone}
            hint={words.timeZoneHint}
          />
        </SimpleGrid>
        <FormSwitch
          control={control}
          name="isBranded"
          label={words.branded}
          hint={words.brandedHint}
        />
        {form.isBranded ? (
          <SimpleGrid cols={{ base: 1, md: 3 }}>
            <FormField control={control} name="brand.name" label={words.brandName} />
            <FormField
              as={ColorInput}
              withEyeDropper={false}
              control={control}
              name="brand.color"
              label={words.color}
              hint={words.colorHint}
            />
            <FormField
              control={control}
              name="brand.logoUrl"
              label={words.logoUrl}
              hint={words.logoHint}
            />
          </SimpleGrid>
        ) : null}
        <Banner message={form.failure} />
        <Group>
          <Button type="submit" loading={form.isSubmitting}>
            {words.save}
          </Button>
        </Group>
      </Form>
    </Section>
  );
}
