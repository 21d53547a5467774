import { useFold } from '@scanstead/client/admin/serviceParts.js';
import { useSample } from '@scanstead/client/admin/useSample.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { Banner } from '../Banner.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { TextField } from '../TextField.js';
import { Fields } from './Fields.js';
import { OrderedList } from './OrderedList.js';

/** Every field of a form from `useServiceForm`. */
export function ServiceEditor({ form }) {
  const { control } = form;
  return (
    <>
      <Fields control={control} fields={form.fields} />
      <Banner tone="warning" message={form.warning} />
      {form.parts.map(({ fields, list, ...part }) => (
        <FoldedPart key={part.title} {...part}>
          <Fields control={control} fields={fields} />
          {list ? <OrderedList form={form} kind={list} /> : null}
        </FoldedPart>
      ))}
      <FoldedPart {...words.sample}>
        <Sample form={form} />
      </FoldedPart>
    </>
  );
}

function FoldedPart({ title, summary, hasError, children }) {
  const { isOpen, toggle } = useFold(hasError);
  return (
    <>
      <ListSection>
        <ListRow
          label={title}
          labelKind="strong"
          description={summary}
          aria-expanded={isOpen}
          onPress={toggle}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
        />
      </ListSection>
      {isOpen ? <View style={styles.unfolded}>{children}</View> : null}
    </>
  );
}

function Sample({ form }) {
  const { inputs, banner } = useSample(form);
  // The outcome stands above the fields, where the keyboard cannot cover it.
  return (
    <>
      <Banner {...banner} />
      {inputs.map(({ onChange, ...input }) => (
        <TextField key={input.label} {...input} code onChangeText={onChange} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  unfolded: {
    gap: spacing.betweenSections,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.gutter,
  },
});
