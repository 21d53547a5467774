import { StyleSheet, View } from 'react-native';
import { Tag } from './Tag.js';

/** Tags, each `{ tone, icon, label }`, and then `children`, on as many lines as they need. */
export function TagRow({ tags, children }) {
  if (tags.length === 0) return null;
  return (
    <View style={styles.row}>
      {tags.map(({ tone, icon, label }) => (
        <Tag key={label} tone={tone} icon={icon} label={label} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingTop: 3 },
});
