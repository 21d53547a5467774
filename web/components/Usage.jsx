import { Progress, Text } from '@mantine/core';
import { PLAN_LABELS } from '@scanstead/client/labels.js';
import { formatCount } from '@scanstead/core/common/text.js';
import { monthlyLimit } from '@scanstead/core/intake/quota.js';
import { Figure } from './Figure.jsx';

export function Usage({ organisation: { plan, scansThisMonth: used } }) {
  const limit = monthlyLimit(plan);
  return (
    <Figure
      label="Scans this month"
      value={limit ? `${formatCount(used)} of ${limit}` : formatCount(used)}
    >
      {limit ? (
        <Progress
          aria-label="Share of the monthly limit"
          my={6}
          value={Math.min(100, (100 * used) / limit)}
          color={used < limit ? 'accent' : 'bad'}
        />
      ) : null}
      <Text size="xs" c="dimmed">
        {PLAN_LABELS[plan]}
      </Text>
    </Figure>
  );
}
