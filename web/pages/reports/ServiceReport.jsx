import { Button, SimpleGrid, Stack, Tabs } from '@mantine/core';
import { hasUsableDays } from '@scanstead/client/admin/days.js';
import { sharedDatabaseWarning } from '@scanstead/client/admin/sharedDatabase.js';
import { describeUnsynced, formatValue } from '@scanstead/client/reports/format.js';
import { tableDownload, useReport } from '@scanstead/client/reports/useReport.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { useState } from 'react';
import { IoRefresh } from 'react-icons/io5';
import { Banner } from '../../components/Banner.jsx';
import { DownloadButton } from '../../components/DownloadButton.jsx';
import { Figure } from '../../components/Figure.jsx';
import { Page } from '../../components/Page.jsx';
import { ReportLinkButton } from '../../components/ReportLinkButton.jsx';
import { Loaded } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';
import { CancelRunDialog } from './CancelRunDialog.jsx';
import { ReportChart } from './ReportChart.jsx';
import { ReportFilters } from './ReportFilters.jsx';
import { ReportTable } from './ReportTable.jsx';
import { useFilters } from './useFilters.js';

const MOST_FIGURES_IN_A_ROW = 5;

export function ServiceReport({ services, service }) {
  const { timeZone } = useSession().organisation;
  const [filters, changeFilters] = useFilters();
  const query = useReport(service, filters);
  const [runIdToCancel, setRunIdToCancel] = useState(null);
  const shown = hasUsableDays(filters) && !query.isPlaceholderData ? query.data : undefined;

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
      <ReportLinkButton service={service} report={shown} />
      <DownloadButton
        requestFor={(format) => tableDownload(service, shown, filters, format)}
        disabled={!shown}
      />
    </>
  );

  const description = [...new Set([service.name, findUseCase(service)?.title])]
    .filter(Boolean)
    .join(' · ');
  return (
    <Page title="Reports" description={description} actions={actions}>
      <ReportFilters
        services={services}
        service={service}
        report={query.data}
        filters={filters}
        timeZone={timeZone}
        onFilter={changeFilters}
        onCancelRun={setRunIdToCancel}
      />
      <Banner
        tone="warning"
        message={!service.archived && sharedDatabaseWarning(service, services)}
      />
      {hasUsableDays(filters) ? (
        <Loaded query={query}>
          {(report) => (
            <Stack
              gap="lg"
              opacity={query.isPlaceholderData ? 0.5 : 1}
              aria-busy={query.isFetching}
            >
              <Report
                report={report}
                timeZone={timeZone}
                onFilter={changeFilters}
                onCancelRun={setRunIdToCancel}
              />
            </Stack>
          )}
        </Loaded>
      ) : null}
      {runIdToCancel ? (
        <CancelRunDialog
          runId={runIdToCancel}
          timeZone={timeZone}
          onClose={() => setRunIdToCancel(null)}
        />
      ) : null}
    </Page>
  );
}

function Report({ report, timeZone, onFilter, onCancelRun }) {
  const { figures, chart, views, view, table, unsyncedPhones } = report;
  const figureRows = Math.ceil(figures.length / MOST_FIGURES_IN_A_ROW);
  return (
    <>
      <Banner tone="warning" message={describeUnsynced(unsyncedPhones, timeZone)} />
      <SimpleGrid cols={{ base: 2, md: Math.ceil(figures.length / figureRows) }} spacing="sm">
        {figures.map((figure) => (
          <Figure
            key={figure.id}
            label={figure.label}
            value={formatValue(figure.value, figure, timeZone)}
            tone={figure.tone}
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
            onCancelRun={onCancelRun}
          />
        </Tabs.Panel>
      </Tabs>
    </>
  );
}
