import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';

/** A section of those `{ label, value }` that have a value. With none, nothing. */
export function FactList({ title, facts }) {
  const known = facts.filter(({ value }) => value);
  if (known.length === 0) return null;
  return (
    <ListSection title={title}>
      {known.map(({ label, value }, index) => (
        <ListRow key={index} label={label} value={value} />
      ))}
    </ListSection>
  );
}
