import { Button, Chip, Group, Pill, Select, Stack, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { problemsWithDays } from '@scanstead/client/admin/days.js';
import { formatTime } from '@scanstead/client/reports/format.js';
import { findPeriod, usePeriods } from '@scanstead/client/reports/periods.js';
import { valueText } from '@scanstead/client/valueText.js';
import { instantOn, localTime, sinceMidnight } from '@scanstead/core/common/days.js';
import { useState } from 'react';
import { useNavigate } from 'react-router';

/** A year that is being typed passes through 0002, 0020 and 0202. */
const TYPING_PAUSE_MS = 500;

export function ReportFilters(props) {
  const { services, service, report, filters, timeZone, onFilter, onCancelRun } = props;
  const navigate = useNavigate();
  const periods = usePeriods(service, report);
  const chosen = filters.at ? null : findPeriod(periods, filters);
  const from = filters.from ?? report?.from;
  const to = filters.to ?? report?.to;
  const problems = problemsWithDays(filters);

  function chooseMoment(typed) {
    const [day, time] = typed.split('T');
    onFilter({ at: typed && instantOn(day, sinceMidnight(time), timeZone) });
  }

  return (
    <Stack gap="sm">
      <Group gap="sm" align="flex-start">
        <Select
          label="Service"
          flex="2 1 200px"
          searchable
          data={services.map(({ id, name, archived }) => ({
            value: id,
            label: archived ? `${name} (archived)` : name,
          }))}
          value={service.id}
          onChange={(id) => navigate(`/reports/${id}`)}
        />
        <DateField
          label="From"
          type="date"
          value={from}
          error={problems.from}
          onChange={(day) => onFilter({ from: day, to })}
        />
        <DateField
          label="To"
          type="date"
          value={to}
          error={problems.to}
          onChange={(day) => onFilter({ from, to: day })}
        />
        <DateField
          label="As it stood at"
          type="datetime-local"
          value={filters.at && localTime(filters.at, timeZone).toFormat("yyyy-LL-dd'T'HH:mm")}
          onChange={chooseMoment}
        />
        {report?.runs.length > 0 ? (
          <Select
            label="Run"
            flex="2 1 160px"
            placeholder="All runs"
            searchable
            data={report.runs.map(({ id, name, startedAt, state }) => ({
              value: id,
              label: [name, formatTime(startedAt, timeZone), state !== 'closed' && state]
                .filter(Boolean)
                .join(' · '),
            }))}
            value={filters.runId ?? null}
            onChange={(runId) => onFilter({ runId })}
          />
        ) : null}
      </Group>
      <Group gap="xs">
        {periods.map((period) => (
          <Chip
            key={period.label}
            type="radio"
            name="period"
            variant="outline"
            checked={period === chosen}
            onChange={() => onFilter({ from: period.from, to: period.to, at: null, runId: null })}
          >
            {period.label}
          </Chip>
        ))}
        {filters.runId ? (
          <FilterPill label="One run only" onRemove={() => onFilter({ runId: null })} />
        ) : null}
        {filters.runId ? (
          <Button
            variant="subtle"
            color="bad"
            size="compact-md"
            onClick={() => onCancelRun(filters.runId)}
          >
            Cancel this run
          </Button>
        ) : null}
        {filters.code ? (
          <FilterPill
            label={`Only ${valueText(filters.code)}`}
            onRemove={() => onFilter({ code: null })}
          />
        ) : null}
      </Group>
    </Stack>
  );
}

function DateField({ value, onChange, ...input }) {
  const [typed, setTyped] = useState(null);
  const settle = useDebouncedCallback((text) => {
    onChange(text);
    setTyped(null);
  }, TYPING_PAUSE_MS);

  function type({ target }) {
    setTyped(target.value);
    if (!target.validity.badInput) settle(target.value);
  }
  return <TextInput flex="1 1 140px" value={typed ?? value ?? ''} onChange={type} {...input} />;
}

function FilterPill({ label, onRemove }) {
  const removeButton = {
    'aria-label': `Remove the filter: ${label}`,
    'aria-hidden': false,
    tabIndex: 0,
  };
  return (
    <Pill
      size="lg"
      fz="sm"
      maw={320}
      c="accent"
      bg="var(--mantine-color-accent-light)"
      withRemoveButton
      removeButtonProps={removeButton}
      onRemove={onRemove}
    >
      {label}
    </Pill>
  );
}
