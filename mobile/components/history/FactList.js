import { useWindowDimensions } from 'react-native';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Text } from '../Text.js';

/** A value has about half the row, and a character is about 9 points wide. */
const SCREEN_POINTS_PER_CHARACTER = 18;

/** A section of `{ label, value }`. With none, nothing. */
export function FactList({ title, facts }) {
  if (facts.length === 0) return null;
  return (
    <ListSection title={title}>
      {facts.map(({ label, value }, index) => (
        <Fact key={index} label={label} value={value} />
      ))}
    </ListSection>
  );
}

function Fact({ label, value }) {
  const { width, fontScale } = useWindowDimensions();
  const fitsBeside = value.length * fontScale * SCREEN_POINTS_PER_CHARACTER <= width;
  if (fitsBeside) return <ListRow label={label} value={value} />;
  return (
    <ListRow label={label}>
      <Text muted>{value}</Text>
    </ListRow>
  );
}
