import { addDays } from '@scanstead/core/common/days.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { useState } from 'react';

const WEEK_DAYS = 7;
const MONTH_DAYS = 30;

/**
 * The ready-made periods of a service's report, each `{ label, from, to }`. The first names no days,
 * and is all that can be offered until a report has said what the service's `today` is.
 */
export function periodsOf(service, today) {
  const isDaily = findUseCase(service)?.reportsOneDay?.(service);
  const usual = { label: isDaily ? 'Today' : 'All time' };
  if (!today) return [usual];

  const yesterday = addDays(today, -1);
  const lastDays = (count) => ({
    label: `${count} days`,
    from: addDays(today, 1 - count),
    to: today,
  });
  return [
    usual,
    ...(isDaily ? [] : [{ label: 'Today', from: today, to: today }]),
    { label: 'Yesterday', from: yesterday, to: yesterday },
    lastDays(WEEK_DAYS),
    lastDays(MONTH_DAYS),
  ];
}

/** `periodsOf`, by the last report that loaded, so that a failed one takes no choice away. */
export function usePeriods(service, report) {
  const [today, setToday] = useState(report?.today);
  if (report && report.today !== today) setToday(report.today);
  return periodsOf(service, today);
}

/** The period with exactly these days, if there is one. */
export function findPeriod(periods, days) {
  return periods.find(({ from, to }) => from === days.from && to === days.to);
}
