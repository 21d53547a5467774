import { Button, Group, Table, Text, Title } from '@mantine/core';
import { describePostback, usePostbackLog } from '@scanstead/client/admin/developer.js';
import { developerWords } from '@scanstead/client/admin/words.js';
import { valueText } from '@scanstead/client/valueText.js';
import { IoCheckmarkCircle, IoCloseCircle, IoPaperPlaneOutline, IoTime } from 'react-icons/io5';
import { DataTable } from '../../components/DataTable.jsx';
import { MoreButton } from '../../components/MoreButton.jsx';
import { showNotice } from '../../components/notices.js';
import { Section } from '../../components/Page.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';

const words = developerWords.log;
const ICONS = { pending: IoTime, delivered: IoCheckmarkCircle, failed: IoCloseCircle };

export function PostbackLog({ timeZone }) {
  const log = usePostbackLog(showNotice);

  function list({ items }) {
    if (items.length === 0) return <EmptyState icon={IoPaperPlaneOutline} {...words.empty} />;
    return (
      <DataTable
        label={words.title}
        headings={['Event', 'Status', 'Last try', 'Action']}
        minWidth={760}
      >
        {items.map((postback) => (
          <Entry key={postback.id} postback={postback} timeZone={timeZone} log={log} />
        ))}
      </DataTable>
    );
  }

  return (
    <>
      {log.testable.length > 0 ? <Addresses log={log} /> : null}
      <Title order={2}>{words.title}</Title>
      <Loaded query={log.query}>{list}</Loaded>
      <MoreButton query={log.query} />
    </>
  );
}

function Addresses({ log }) {
  return (
    <Section title="Postback addresses">
      {log.testable.map(({ id, name, postbackUrl }) => (
        <Group key={id} wrap="nowrap">
          <Text size="sm" flex={1} truncate>
            <b>{name}</b>
            <br />
            {postbackUrl}
          </Text>
          <Button variant="default" loading={log.isSending(id)} onClick={() => log.test(id)}>
            {words.test}
          </Button>
        </Group>
      ))}
    </Section>
  );
}

function Entry({ postback, timeZone, log }) {
  const { id, value, problem } = postback;
  const { title, when, state, attempts } = describePostback(postback, timeZone);
  return (
    <Table.Tr>
      <Table.Td>
        <Text size="sm" fw={600} maw={240} truncate>
          {title}
        </Text>
        <Text size="xs" c="dimmed" ff="monospace" maw={240} truncate>
          {value && valueText(value)}
        </Text>
      </Table.Td>
      <Table.Td>
        <Tag {...state} icon={ICONS[postback.state]} />
        <Text size="xs" c="dimmed">
          {attempts}
        </Text>
        <Text size="xs" c="bad">
          {problem}
        </Text>
      </Table.Td>
      <Table.Td>{when}</Table.Td>
      <Table.Td w={120}>
        <Button
          variant="default"
          size="xs"
          loading={log.isSending(id)}
          onClick={() => log.resend(id)}
        >
          {words.resend}
        </Button>
      </Table.Td>
    </Table.Tr>
  );
}
