import { Button, SimpleGrid, Stack, Tabs } from '@mantine/core';
import { describeUnsynced, formatValue, toneOf } from '@scanstead/client/reports/format.js';
import { csvDownload, useReport } from '@scanstead/client/reports/useReport.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { useMutation } from '@tanstack/react-query';
import { IoDownloadOutline, IoRefresh } from 'react-icons/io5';
import { useApi } from '@scanstead/client/ApiContext.js';
import { Banner } from '../../components/Banner.jsx';
import { Figure } from '../../components/Figure.jsx';
import { showFailure } from '../../components/notices.js';
import { Page } from '../../components/Page.jsx';
import { saveDownload } from '../../components/saveFile.js';
import { Loaded } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';
import { ReportChart } from './ReportChart.jsx';
import { ReportFilters } from './ReportFilters.jsx';
import { ReportTable } from './ReportTable.jsx';
import { useFilters } from './useFilters.js';

const MOST_FIGURES_IN_A_ROW = 5;

export function ServiceReport({ services, service }) {
  const api = useApi();
  const { timeZone } = useSession().organisation;
  const [filters, changeFilters] = useFilters();
  const query = useReport(service, filters);
  const download = useMutation({
    mutationFn: ({ path, ...file }) => saveDownload(api, path, file),
    onError: showFailure,
  });

  const actions = (
    <>
      <Button
        variant="default"
        leftSection={<IoRefresh aria-hidden />}
        loading={query.isRefetching}
        onClick={() => query.refetch()}
      >
        Refresh
      </Button>
      <Button
        leftSection={<IoDownloadOutline aria-hidden />}
        disabled={!query.data || query.isPlaceholderData}
        loading={download.isPending}
        onClick={() => download.mutate(csvDownload(service, query.data, filters))}
      >
        Download CSV
      </Button>
    </>
  );

  return (
    <Page title="Reports" description={findUse(service)?.title} actions={actions}>
      <ReportFilters
        services={services}
        service={service}
        report={query.data}
        filters={filters}
        timeZone={timeZone}
        onFilter={changeFilters}
      />
      <Loaded query={query}>
        {(report) => (
          <Stack gap="lg" opacity={query.isPlaceholderData ? 0.5 : 1} aria-busy={query.isFetching}>
            <Report report={report} timeZone={timeZone} onFilter={changeFilters} />
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}

function Report({ report, timeZone, onFilter }) {
  const { figures, chart, views, view, table, unsyncedPhones } = report;
  const figureRows = Math.ceil(figures.length / MOST_FIGURES_IN_A_ROW);
  return (
    <>
      <Banner tone="caution" message={describeUnsynced(unsyncedPhones, timeZone)} />
      <SimpleGrid cols={{ base: 2, md: Math.ceil(figures.length / figureRows) }} spacing="sm">
        {figures.map((figure) => (
          <Figure
            key={figure.id}
            label={figure.label}
            value={formatValue(figure.value, figure, timeZone)}
            tone={toneOf(figure)}
          />
        ))}
      </SimpleGrid>
      <ReportChart chart={chart} figures={figures} />
      <Tabs value={view} onChange={(id) => onFilter({ view: id })}>
        <Tabs.List>
          {views.map(({ id, title }) => (
            <Tabs.Tab key={id} value={id} fw={600} mih={44}>
              {title}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={view} component={Stack} pt="md">
          <ReportTable
            title={views.find(({ id }) => id === view).title}
            table={table}
            timeZone={timeZone}
            onFilter={onFilter}
          />
        </Tabs.Panel>
      </Tabs>
    </>
  );
}
