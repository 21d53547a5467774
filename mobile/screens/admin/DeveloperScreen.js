import { apiKeyText, useCredentials } from '@scanstead/client/admin/developer.js';
import { developerWords as words } from '@scanstead/client/admin/words/developer.js';
import { useState } from 'react';
import { GuardedButton } from '../../components/admin/GuardedButton.js';
import { PostbackLog } from '../../components/admin/PostbackLog.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Loaded } from '../../components/EmptyState.js';
import { showNotice } from '../../components/Notices.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useDevice, useTimeZone } from '../../contexts/PhoneContext.js';

export function DeveloperScreen() {
  const timeZone = useTimeZone();
  const { query, newKey, newSecret } = useCredentials();
  return (
    <Screen title={words.title}>
      <Loaded query={query}>
        {({ apiKey, signingSecret }) => (
          <>
            <ApiKey apiKey={apiKey} newKey={newKey} timeZone={timeZone} />
            <SigningSecret secret={signingSecret} newSecret={newSecret} />
            <PostbackLog timeZone={timeZone} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ApiKey({ apiKey, newKey, timeZone }) {
  return (
    <Card>
      <Text kind="title" role="heading">
        {words.key.title}
      </Text>
      <Text kind="detail" muted>
        {apiKeyText(apiKey, timeZone)}
      </Text>
      <Banner tone="warning" message={newKey.data && words.key.once} />
      {newKey.data ? <Copyable text={newKey.data.key} label={words.key.copy} /> : null}
      <Banner message={!apiKey && newKey.error?.message} />
      {apiKey ? (
        <GuardedButton {...words.key.renew} change={newKey} />
      ) : (
        <Button label={words.key.create} busy={newKey.isPending} onPress={newKey.mutate} />
      )}
    </Card>
  );
}

function SigningSecret({ secret, newSecret }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <Card>
      <Text kind="title" role="heading">
        {words.secret.title}
      </Text>
      <Text kind="detail" muted>
        {words.secret.about}
      </Text>
      {isShown ? (
        <>
          <Copyable text={secret} label={words.secret.copy} />
          <GuardedButton {...words.secret.renew} change={newSecret} />
        </>
      ) : (
        <Button kind="secondary" label={words.secret.show} onPress={() => setIsShown(true)} />
      )}
    </Card>
  );
}

function Copyable({ text, label }) {
  const { copyText } = useDevice();
  const copy = () => copyText(text).then(() => showNotice(words.copied));
  return (
    <>
      <Text kind="code" selectable>
        {text}
      </Text>
      <Button kind="secondary" icon="copy-outline" label={label} onPress={copy} />
    </>
  );
}
