import { BarChart } from '@mantine/charts';
import { formatCount } from '@scanstead/core/text.js';
import { Section } from '../../components/Page.jsx';

const SERIES_TONES = ['accent', 'good', 'caution', 'bad', 'neutral'];

export function ReportChart({ chart }) {
  if (!chart || chart.points.length === 0) return null;

  // The chart reads a dot in a key as a path, and keys can be people's words, such as a gate's name.
  const series = chart.series.map(({ label }, index) => ({
    name: `series${index}`,
    label,
    color: `var(--mantine-color-${SERIES_TONES[index % SERIES_TONES.length]}-text)`,
  }));
  const data = chart.points.map(({ label, values }) => {
    const bars = chart.series.map(({ key }, index) => [series[index].name, values[key] ?? 0]);
    return { label, ...Object.fromEntries(bars) };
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
