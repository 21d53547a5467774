import { useSso, useSsoSettings } from '@scanstead/client/account/organisation.js';
import { StepField, Submit } from '../../components/account/fields.js';
import { GuardedButton } from '../../components/admin/GuardedButton.js';
import { Banner } from '../../components/Banner.js';
import { Button, IconButton } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { EmptyState, Loaded } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ListSection, SectionTitle } from '../../components/ListSection.js';
import { showNotice } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { AS_TYPED, FormTextField } from '../../components/TextField.js';
import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';

const words = strings.account.sso;

export function SsoSettingsScreen() {
  const query = useSso();
  return (
    <Screen title={words.title}>
      {query.error?.code === 'not_set_up' ? (
        <EmptyState icon="key-outline" title={words.unavailable} message={query.error.message} />
      ) : (
        <Loaded query={query}>{(state) => <Steps {...state} />}</Loaded>
      )}
    </Screen>
  );
}

function Steps({ entityId, replyUrl, connection }) {
  const { form, prove, remove } = useSsoSettings(connection, () => showNotice(words.saved));
  return (
    <>
      {connection?.proved ? (
        <Banner tone="good" message={words.on(connection.domain)} />
      ) : (
        <Banner tone="neutral" message={words.lead} />
      )}
      <ListSection title={words.addUs} note={words.addUsHint}>
        <ValueToCopy label={words.entityId} value={entityId} />
        <ValueToCopy label={words.replyUrl} value={replyUrl} />
      </ListSection>

      <SectionTitle>{words.connect}</SectionTitle>
      <StepField
        form={form}
        name="domain"
        label={words.domain}
        hint={words.domainHint}
        inputMode="url"
        next="metadataUrl"
        {...AS_TYPED}
      />
      <StepField
        form={form}
        name="metadataUrl"
        label={words.metadataUrl}
        inputMode="url"
        {...AS_TYPED}
      />
      <FormTextField
        control={form.control}
        name="metadataXml"
        label={words.metadataXml}
        hint={words.metadataXmlHint}
        multiline
        numberOfLines={4}
        code
      />
      <Submit form={form} label={words.save} kind={connection ? 'secondary' : 'main'} />

      {connection && !connection.proved ? <Proof connection={connection} prove={prove} /> : null}
      {connection ? <GuardedButton {...words.remove} change={remove} /> : null}
      <DiscardGuard when={form.isDirty} />
    </>
  );
}

function Proof({ connection, prove }) {
  return (
    <>
      <ListSection title={words.proveDomain}>
        <ValueToCopy label={words.txtRecord(connection.domain)} value={connection.txtRecord} />
      </ListSection>
      <Banner message={prove.error?.message} />
      <Button label={words.prove} busy={prove.isPending} onPress={prove.mutate} />
    </>
  );
}

function ValueToCopy({ label, value }) {
  const { copyText } = useDevice();

  async function copy() {
    await copyText(value);
    showNotice(words.copied);
  }

  const button = <IconButton icon="copy-outline" label={words.copy(label)} onPress={copy} />;
  return (
    <ListRow label={label} labelKind="section" trailing={button}>
      <Text kind="code" muted>
        {value}
      </Text>
    </ListRow>
  );
}
