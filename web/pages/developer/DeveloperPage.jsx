import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { apiKeyText, useCredentials } from '@scanstead/client/admin/developer.js';
import { useReportLinks } from '@scanstead/client/admin/reportLinks.js';
import { developerWords as words } from '@scanstead/client/admin/words/developer.js';
import { IoOpenOutline } from 'react-icons/io5';
import { Banner } from '../../components/Banner.jsx';
import { Copyable } from '../../components/Copyable.jsx';
import { GuardedButton } from '../../components/GuardedButton.jsx';
import { showFailure } from '../../components/notices.js';
import { Page, Section } from '../../components/Page.jsx';
import { ReportLinkList } from '../../components/ReportLinkList.jsx';
import { Loaded } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';
import { PostbackLog } from './PostbackLog.jsx';

export function DeveloperPage() {
  const { timeZone } = useSession().organisation;
  const { query, newKey, newSecret } = useCredentials();
  return (
    <Page
      title={words.title}
      description={words.summary}
      actions={
        <Button
          variant="default"
          component="a"
          href="/docs"
          target="_blank"
          rightSection={<IoOpenOutline size={16} />}
        >
          {words.reference}
        </Button>
      }
    >
      <Loaded query={query}>
        {({ apiKey, signingSecret }) => (
          <>
            <ApiKey apiKey={apiKey} newKey={newKey} timeZone={timeZone} />
            <SigningSecret secret={signingSecret} newSecret={newSecret} />
            <ReportLinks />
            <PostbackLog timeZone={timeZone} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function ReportLinks() {
  const links = useReportLinks().data ?? [];
  if (links.length === 0) return null;
  return (
    <Section title="Links to reports" description="Each reads one table without a sign-in.">
      <ReportLinkList links={links} />
    </Section>
  );
}

function ApiKey({ apiKey, newKey, timeZone }) {
  const action = apiKey ? (
    <GuardedButton {...words.key.renew} change={newKey} />
  ) : (
    <Button
      loading={newKey.isPending}
      onClick={() => newKey.mutate(null, { onError: showFailure })}
    >
      {words.key.create}
    </Button>
  );
  return (
    <Section title={words.key.title} description={apiKeyText(apiKey, timeZone)} actions={action}>
      <Banner tone="warning" message={newKey.data && words.key.once} />
      {newKey.data ? <Copyable text={newKey.data.key} {...words.key} /> : null}
    </Section>
  );
}

function SigningSecret({ secret, newSecret }) {
  const [isShown, { open }] = useDisclosure();
  const action = isShown ? (
    <GuardedButton {...words.secret.renew} change={newSecret} />
  ) : (
    <Button variant="default" onClick={open}>
      {words.secret.show}
    </Button>
  );
  return (
    <Section title={words.secret.title} description={words.secret.about} actions={action}>
      {isShown ? <Copyable text={secret} {...words.secret} /> : null}
    </Section>
  );
}
