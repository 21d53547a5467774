import { BarChart } from '@mantine/charts';
import { MINUTES_IN_HOUR } from '@scanstead/client/reports/format.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { Section } from '../../components/Page.jsx';

const PLAIN_TONES = ['accent', 'neutral'];

export function ReportChart({ chart, figures }) {
  if (!chart?.points.some(({ values }) => Object.values(values).some(Boolean))) return null;

  const series = chart.series.map(({ key, label }, index) => {
    const figure = figures.find(({ id }) => id === key);
    const tone = figure?.tone ?? PLAIN_TONES[index % PLAIN_TONES.length];
    return { name: key, label, color: `var(--mantine-color-${tone}-text)` };
  });
  const data = chart.points.map(({ label, values }) => {
    const bars = chart.series.map(({ key, type }) => [
      key,
      type === 'minutes' ? values[key] / MINUTES_IN_HOUR : values[key],
    ]);
    return { ...Object.fromEntries(bars), label };
  });

  return (
    <Section title={chart.title}>
      <BarChart
        h={240}
        data={data}
        dataKey="label"
        series={series}
        valueFormatter={formatCount}
        withLegend={series.length > 1}
        maxBarWidth={44}
        barProps={{ radius: 4 }}
        yAxisProps={{ allowDecimals: false }}
        tickLine="none"
      />
    </Section>
  );
}
