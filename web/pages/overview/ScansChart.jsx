import { BarChart } from '@mantine/charts';
import { RESULT_LABELS, toneOfScan } from '@scanstead/client/labels.js';
import { localTime } from '@scanstead/core/common/days.js';
import { formatCount } from '@scanstead/core/common/text.js';

const SERIES = Object.entries(RESULT_LABELS).map(([result, label]) => ({
  name: result,
  label,
  color: `var(--mantine-color-${toneOfScan({ result })}-text)`,
}));

export function ScansChart({ days }) {
  const data = days.map((counts) => ({
    ...counts,
    day: localTime(counts.day, 'utc').toFormat('d MMM'),
  }));
  return (
    <BarChart
      h={280}
      type="stacked"
      data={data}
      dataKey="day"
      series={SERIES}
      valueFormatter={formatCount}
      xAxisProps={{ minTickGap: 24 }}
      yAxisProps={{ allowDecimals: false }}
      withLegend
    />
  );
}
