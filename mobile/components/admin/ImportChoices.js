import { importWords as words } from '@scanstead/client/admin/words/imports.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { ChipRow } from '../ChipRow.js';
import { ListSection, SectionTitle } from '../ListSection.js';
import { SelectField } from '../SelectField.js';
import { Text } from '../Text.js';
import { SeveralChoices } from './SeveralField.js';

export function ImportQuestions({ fields }) {
  if (fields.length === 0) return null;
  return (
    <ListSection>
      {fields.map(({ label, hint, ...choice }) => (
        <View key={label} role="radiogroup" aria-label={label} style={styles.question}>
          <Text tone={choice.value ? null : 'warning'}>{label}</Text>
          <Text kind="detail" muted numberOfLines={3}>
            {hint}
          </Text>
          <ChipRow {...choice} />
        </View>
      ))}
    </ListSection>
  );
}

export function ImportColumns({ fields }) {
  return (
    <>
      <SectionTitle>{words.columns}</SectionTitle>
      {fields.map(({ type, ...field }) => {
        const Input = type === 'several' ? SeveralChoices : SelectField;
        return <Input key={field.label} {...field} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.betweenSections,
    paddingBottom: spacing.gap,
  },
});
