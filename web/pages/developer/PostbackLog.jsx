import { Button, Group, SegmentedControl, Table, Text, Title } from '@mantine/core';
import {
  describePostback,
  STATE_OPTIONS,
  usePostbackLog,
} from '@scanstead/client/admin/developer.js';
import { developerWords } from '@scanstead/client/admin/words/developer.js';
import { describeDay } from '@scanstead/core/common/days.js';
import { useEffect, useRef, useState } from 'react';
import { IoCheckmarkCircle, IoCloseCircle, IoPaperPlaneOutline, IoTime } from 'react-icons/io5';
import { DataTable } from '../../components/DataTable.jsx';
import { MoreButton } from '../../components/MoreButton.jsx';
import { showNotice } from '../../components/notices.js';
import { Section } from '../../components/Page.jsx';
import { EmptyState, Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useAddressState } from '../../components/useAddressState.js';

const words = developerWords.log;
const ICONS = { pending: IoTime, delivered: IoCheckmarkCircle, failed: IoCloseCircle };

/** The address may narrow the log to a `state`, and to the days since `from`. */
export function PostbackLog({ timeZone }) {
  const [filters, onFilter] = useAddressState(['state', 'from']);
  const log = usePostbackLog({ filters, onFilter, notify: showNotice });

  function list({ items }) {
    if (items.length === 0) return <EmptyState icon={IoPaperPlaneOutline} {...log.emptyWords} />;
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
      <Heading log={log} filters={filters} />
      <Loaded query={log.query}>{list}</Loaded>
      <MoreButton query={log.query} />
    </>
  );
}

function Heading({ log, filters }) {
  const heading = useRef();
  const [wasLinkedTo] = useState(Boolean(filters.state));
  const hasLoaded = Boolean(log.query.data);
  useEffect(() => {
    if (wasLinkedTo && hasLoaded) heading.current.scrollIntoView({ block: 'center' });
  }, [wasLinkedTo, hasLoaded]);

  return (
    <Group ref={heading} gap="xs">
      <Title order={2} flex="1 1 200px">
        {filters.from && hasLoaded
          ? `${words.title} since ${describeDay(filters.from, new Date().toISOString())}`
          : words.title}
      </Title>
      {log.canResendAll ? (
        <Button loading={log.isResendingAll} onClick={log.resendAll}>
          {words.resendAll}
        </Button>
      ) : null}
      <SegmentedControl
        aria-label="Show"
        data={STATE_OPTIONS}
        value={filters.state}
        onChange={log.showState}
      />
    </Group>
  );
}

function Addresses({ log }) {
  return (
    <Section title="Postback addresses">
      {log.testable.map(({ id, name, postbackUrl }) => (
        <Group key={id} wrap="nowrap">
          <Text size="sm" flex={1} style={{ overflowWrap: 'anywhere' }}>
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
  const { id, problem } = postback;
  const { title, value, when, state, attempts } = describePostback(postback, timeZone);
  return (
    <Table.Tr>
      <Table.Td>
        <Text size="sm" fw={600} maw={280} className="wrapping">
          {title}
        </Text>
        <Text size="xs" c="dimmed" ff="monospace" maw={280} className="wrapping">
          {value}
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
