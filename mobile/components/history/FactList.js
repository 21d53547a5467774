import { useWindowDimensions } from 'react-native';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Text } from '../Text.js';

const LONGEST_BESIDE_LABEL = 21;

/** A section of those `{ label, value }` that have a value. With none, nothing. */
export function FactList({ title, facts }) {
  const known = facts.filter(({ value }) => value);
  if (known.length === 0) return null;
  return (
    <ListSection title={title}>
      {known.map(({ label, value }, index) => (
        <Fact key={index} label={label} value={value} />
      ))}
    </ListSection>
  );
}

function Fact({ label, value }) {
  const fitsBeside = value.length * useWindowDimensions().fontScale <= LONGEST_BESIDE_LABEL;
  if (fitsBeside) return <ListRow label={label} value={value} />;
  return (
    <ListRow label={label}>
      <Text muted>{value}</Text>
    </ListRow>
  );
}
