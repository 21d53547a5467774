import { Group, Stack, Text } from '@mantine/core';
import { momentText } from '@scanstead/client/scanFacts.js';
import { countOf, formatCount } from '@scanstead/core/common/text.js';
import { Section } from '../../components/Page.jsx';
import { Tag } from '../../components/Tag.jsx';

export function PhoneList({ phones, timeZone }) {
  const description = phones.length === 0 ? 'No phone has signed in yet.' : 'When each last synced';
  return (
    <Section title="Phones" description={description}>
      {phones.map((phone) => (
        <Phone key={phone.deviceId} phone={phone} timeZone={timeZone} />
      ))}
    </Section>
  );
}

function Phone({ phone, timeZone }) {
  const { username, station, appVersion, unsent, waiting, syncedAt } = phone;
  const facts = [momentText(syncedAt, timeZone), appVersion && `Version ${appVersion}`];
  return (
    <Stack gap={2}>
      <Group wrap="nowrap" gap="xs">
        <Text size="sm" fw={600} flex={1} style={{ overflowWrap: 'anywhere' }}>
          {[station, username].filter(Boolean).join(' · ')}
        </Text>
        {unsent > 0 ? <Tag tone="warning" label={`${formatCount(unsent)} unsent`} /> : null}
      </Group>
      <Text size="sm" c="dimmed">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {waiting.map((author) => (
        <Text key={author.username} size="sm" c="warning">
          {`To send ${countOf(author.unsent, 'scan')} by ${author.username}, that user or an administrator must sign in on this phone.`}
        </Text>
      ))}
    </Stack>
  );
}
