import { Anchor, Button, Group, SimpleGrid, Text } from '@mantine/core';
import { useRead } from '@scanstead/client/admin/calls.js';
import { useServices } from '@scanstead/client/admin/services.js';
import { serviceWords } from '@scanstead/client/admin/words.js';
import { momentText } from '@scanstead/client/scanFacts.js';
import { countOf, formatCount } from '@scanstead/core/text.js';
import { Link } from 'react-router';
import { Figure } from '../../components/Figure.jsx';
import { Page, Section } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { Usage } from '../../components/Usage.jsx';
import { ScansChart } from './ScansChart.jsx';

const DAYS = 30;
const REFRESH_MS = 30_000;

export function OverviewPage() {
  const query = useRead('/overview', { params: { days: DAYS }, refetchInterval: REFRESH_MS });
  const isNew = useServices().data?.length === 0;
  return (
    <Page title="Overview" description={`The last ${DAYS} days`}>
      {isNew ? (
        <Section
          title="Create your first service"
          description={serviceWords.empty.message}
          actions={
            <Button component={Link} to="/services/new">
              {serviceWords.create}
            </Button>
          }
        />
      ) : null}
      <Loaded query={query}>{(overview) => <Overview {...overview} />}</Loaded>
    </Page>
  );
}

function Overview({ organisation, days, services, phones, conflicts, overLimit, failedPostbacks }) {
  return (
    <>
      <SimpleGrid cols={{ base: 2, lg: 4 }}>
        <Usage organisation={organisation} />
        <Trouble label="Conflicts" count={conflicts} to="/scans?flag=conflict" />
        <Trouble label="Over limit" count={overLimit} to="/scans?flag=overLimit" />
        <Trouble label="Failed postbacks" count={failedPostbacks} to="/developer" />
      </SimpleGrid>
      <Section title="Scans by day">
        <ScansChart days={days} />
      </Section>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Section
          title="Busiest services"
          description={services.length === 0 && 'No scans in these days.'}
        >
          {services.map(({ id, name, scans }) => (
            <Group key={id} wrap="nowrap">
              <Anchor
                component={Link}
                to={`/scans?serviceId=${id}`}
                size="sm"
                fw={600}
                flex={1}
                truncate
              >
                {name}
              </Anchor>
              <Text size="sm" c="dimmed">
                {countOf(scans, 'scan')}
              </Text>
            </Group>
          ))}
        </Section>
        <Section
          title="Phones"
          description={
            phones.length === 0 ? 'No phone has signed in yet.' : 'When each last synced'
          }
        >
          {phones.map(({ deviceId, username, station, unsent, syncedAt }) => (
            <Group key={deviceId} wrap="nowrap" gap="xs">
              <Text size="sm" flex={1} truncate>
                {[station, username].filter(Boolean).join(' · ')}
              </Text>
              {unsent > 0 ? <Tag tone="caution" label={`${formatCount(unsent)} unsent`} /> : null}
              <Text size="sm" c="dimmed">
                {momentText(syncedAt, organisation.timeZone)}
              </Text>
            </Group>
          ))}
        </Section>
      </SimpleGrid>
    </>
  );
}

function Trouble({ label, count, to }) {
  return (
    <Figure label={label} value={formatCount(count)} tone={count > 0 ? 'bad' : undefined}>
      {count > 0 ? (
        <Anchor component={Link} to={to} size="sm" fw={600}>
          Review
        </Anchor>
      ) : null}
    </Figure>
  );
}
