import {
  ActionIcon,
  Button,
  CopyButton,
  Group,
  SimpleGrid,
  Text,
  Textarea,
  TextInput,
} from '@mantine/core';
import { useSso, useSsoSettings } from '@scanstead/client/account/organisation.js';
import { accountWords } from '@scanstead/client/account/words.js';
import { useEffect } from 'react';
import { IoCheckmark, IoCopyOutline } from 'react-icons/io5';
import { Banner } from '../../components/Banner.jsx';
import { Form, FormField } from '../../components/Form.jsx';
import { GuardedButton } from '../../components/GuardedButton.jsx';
import { showNotice } from '../../components/notices.js';
import { Section } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';

const words = accountWords.sso;
const TWO_COLUMNS = { base: 1, sm: 2 };

/** `onDirty` hears whether something typed here is unsaved, for the page's one DiscardGuard. */
export function SsoSection({ onDirty }) {
  const query = useSso();
  return (
    <Section title={words.title} description={words.lead}>
      {query.error?.code === 'not_set_up' ? (
        <Banner tone="neutral" message={query.error.message} />
      ) : (
        <Loaded query={query}>{(state) => <Steps {...state} onDirty={onDirty} />}</Loaded>
      )}
    </Section>
  );
}

function Steps({ entityId, replyUrl, connection, onDirty }) {
  const { form, prove, remove } = useSsoSettings(connection, () => showNotice(words.saved));
  useEffect(() => onDirty(form.isDirty), [onDirty, form.isDirty]);

  return (
    <Form form={form}>
      {connection?.proved ? <Banner tone="good" message={words.on(connection.domain)} /> : null}
      <Text fw={600}>{words.addUs}</Text>
      <SimpleGrid cols={TWO_COLUMNS}>
        <ValueToCopy label={words.entityId} value={entityId} description={words.addUsHint} />
        <ValueToCopy label={words.replyUrl} value={replyUrl} />
      </SimpleGrid>

      <Text fw={600}>{words.connect}</Text>
      <SimpleGrid cols={TWO_COLUMNS}>
        <FormField
          control={form.control}
          name="domain"
          label={words.domain}
          hint={words.domainHint}
        />
        <FormField
          control={form.control}
          name="metadataUrl"
          label={words.metadataUrl}
          inputMode="url"
        />
      </SimpleGrid>
      <FormField
        as={Textarea}
        rows={4}
        control={form.control}
        name="metadataXml"
        label={words.metadataXml}
        hint={words.metadataXmlHint}
        code
      />
      <Group gap="xs">
        <Button type="submit" loading={form.isSubmitting}>
          {words.save}
        </Button>
        {connection ? <GuardedButton {...words.remove} change={remove} /> : null}
      </Group>

      {connection && !connection.proved ? <Proof connection={connection} prove={prove} /> : null}
    </Form>
  );
}

function Proof({ connection, prove }) {
  return (
    <>
      <Text fw={600}>{words.proveDomain}</Text>
      <ValueToCopy label={words.txtRecord(connection.domain)} value={connection.txtRecord} />
      <Banner message={prove.error?.message} />
      <Group>
        <Button loading={prove.isPending} onClick={() => prove.mutate()}>
          {words.prove}
        </Button>
      </Group>
    </>
  );
}

function ValueToCopy({ label, value, description }) {
  const button = (
    <CopyButton value={value}>
      {({ copied, copy }) => (
        <ActionIcon
          variant="subtle"
          aria-label={copied ? words.copied : words.copy(label)}
          onClick={copy}
        >
          {copied ? <IoCheckmark /> : <IoCopyOutline />}
        </ActionIcon>
      )}
    </CopyButton>
  );
  return (
    <TextInput
      readOnly
      label={label}
      value={value}
      description={description}
      rightSection={button}
    />
  );
}
