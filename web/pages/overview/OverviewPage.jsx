import { Anchor, Button, Group, SimpleGrid, Text } from '@mantine/core';
import { useRead } from '@scanstead/client/admin/calls.js';
import { useServices } from '@scanstead/client/admin/services.js';
import { serviceWords } from '@scanstead/client/admin/words/services.js';
import { countOf, formatCount } from '@scanstead/core/common/text.js';
import { overviewSchema } from '@scanstead/core/schemas/overview.js';
import { Link } from 'react-router';
import { Figure } from '../../components/Figure.jsx';
import { Page, Section } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { Usage } from '../../components/Usage.jsx';
import { PhoneList } from './PhoneList.jsx';
import { ScansChart } from './ScansChart.jsx';

const DAYS = 30;
const REFRESH_MS = 30_000;

export function OverviewPage() {
  const query = useRead('/overview', {
    schema: overviewSchema,
    params: { days: DAYS },
    refetchInterval: REFRESH_MS,
  });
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

function Overview({ organisation, days, services, phones, ...counts }) {
  return (
    <>
      <SimpleGrid cols={{ base: 2, lg: 5 }}>
        <Usage organisation={organisation} />
        <ProblemCount label="Conflicts" count={counts.conflicts} to="/scans?flag=conflict" />
        <ProblemCount label="Unchecked" count={counts.unchecked} to="/scans?flag=unchecked" />
        <ProblemCount label="Over limit" count={counts.overLimit} to="/scans?flag=overLimit" />
        <ProblemCount
          label="Failed postbacks"
          count={counts.failedPostbacks}
          to={`/developer?state=failed&from=${days[0].day}`}
        />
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
                style={{ overflowWrap: 'anywhere' }}
              >
                {name}
              </Anchor>
              <Text size="sm" c="dimmed">
                {countOf(scans, 'scan')}
              </Text>
            </Group>
          ))}
        </Section>
        <PhoneList phones={phones} timeZone={organisation.timeZone} />
      </SimpleGrid>
    </>
  );
}

function ProblemCount({ label, count, to }) {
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
