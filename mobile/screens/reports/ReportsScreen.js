import { optionsNaming } from '@scanstead/client/admin/fields.js';
import { describeUnsynced } from '@scanstead/client/reports/format.js';
import { findPeriod, usePeriods } from '@scanstead/client/reports/periods.js';
import { useReport } from '@scanstead/client/reports/useReport.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { IconButton } from '../../components/Button.js';
import { ChipRow } from '../../components/ChipRow.js';
import { EmptyState, Loaded, LoadingState } from '../../components/EmptyState.js';
import { Figures } from '../../components/reports/Figures.js';
import { ShareViews } from '../../components/reports/ShareViews.js';
import { Screen } from '../../components/Screen.js';
import { SelectField } from '../../components/SelectField.js';
import { useAccount, useTimeZone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';

const words = strings.reports;

export function ReportsScreen() {
  const { serviceId } = useLocalSearchParams();
  const services = useAccount((account) => account.services);
  const service = services?.find(({ id }) => id === serviceId) ?? services?.[0];
  if (service) return <ServiceReport key={service.id} services={services} service={service} />;

  const create = { label: words.createService, onPress: () => router.push('/manage/services/new') };
  return (
    <Screen title={words.title}>
      {services ? (
        <EmptyState icon="bar-chart-outline" {...words.none} action={create} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function ServiceReport({ services, service }) {
  const [days, setDays] = useState({});
  const query = useReport(service, days);
  const periods = usePeriods(service, query.data);

  function choosePeriod(chosen) {
    const { from, to } = periods.find(({ label }) => label === chosen);
    setDays({ from, to });
  }

  return (
    <Screen
      title={words.title}
      action={<IconButton icon="refresh" label={words.refresh} onPress={query.refetch} />}
    >
      <SelectField
        label={words.service}
        options={optionsNaming(services)}
        value={service.id}
        onChange={(id) => router.setParams({ serviceId: id })}
      />
      <ChipRow
        options={periods.map(({ label }) => ({ value: label, label }))}
        value={findPeriod(periods, days)?.label}
        onChange={choosePeriod}
      />
      {query.isPlaceholderData ? (
        <LoadingState />
      ) : (
        <Loaded query={query}>
          {(report) => <Headlines service={service} report={report} days={days} />}
        </Loaded>
      )}
    </Screen>
  );
}

function Headlines({ service, report, days }) {
  const timeZone = useTimeZone();
  return (
    <>
      <Figures figures={report.figures} timeZone={timeZone} />
      <Banner tone="warning" message={describeUnsynced(report.unsyncedPhones, timeZone)} />
      <ShareViews service={service} report={report} days={days} />
    </>
  );
}
