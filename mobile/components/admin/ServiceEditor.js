import { QUESTION_LIST } from '@scanstead/client/admin/questionList.js';
import { RULE_LIST } from '@scanstead/client/admin/ruleList.js';
import { SAMPLE_FIELD, trySample } from '@scanstead/client/admin/trySample.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/metrics.js';
import { Banner } from '../Banner.js';
import { Text } from '../Text.js';
import { TextField } from '../TextField.js';
import { Fields } from './Fields.js';
import { OrderedList } from './OrderedList.js';

/** Every field of a form from `useServiceForm`. */
export function ServiceEditor({ form }) {
  const { control, sections, typed } = form;
  return (
    <>
      {sections.map(({ title, fields }) => (
        <Part key={title} title={title}>
          <Fields control={control} fields={fields} />
          {fields.some(({ name }) => name === 'maskPattern') ? <Sample service={typed} /> : null}
        </Part>
      ))}
      <Part title={QUESTION_LIST.words.title}>
        <OrderedList form={form} kind={QUESTION_LIST} />
      </Part>
      <Part title={RULE_LIST.words.title}>
        <OrderedList form={form} kind={RULE_LIST} />
        {typed.rules.length > 0 ? <Sample service={typed} /> : null}
      </Part>
    </>
  );
}

function Part({ title, children }) {
  return (
    <>
      <Text kind="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </>
  );
}

function Sample({ service }) {
  const [sample, setSample] = useState('');
  return (
    <>
      <TextField {...SAMPLE_FIELD} code value={sample} onChangeText={setSample} />
      <Banner {...trySample(service, sample)} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.betweenSections, paddingHorizontal: 4 },
});
