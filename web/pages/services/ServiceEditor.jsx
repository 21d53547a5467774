import { TextInput } from '@mantine/core';
import { QUESTION_LIST } from '@scanstead/client/admin/questionList.js';
import { RULE_LIST } from '@scanstead/client/admin/ruleList.js';
import { SAMPLE_FIELD, trySample } from '@scanstead/client/admin/trySample.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.jsx';
import { Fields } from '../../components/Fields.jsx';
import { AS_CODE } from '../../components/Form.jsx';
import { Section } from '../../components/Page.jsx';
import { OrderedList } from './OrderedList.jsx';

/** Every field of a form from `useServiceForm`. */
export function ServiceEditor({ form }) {
  const { control, sections, typed } = form;
  return (
    <>
      {sections.map(({ title, fields }) => (
        <Section key={title} title={title}>
          <Fields control={control} fields={fields} />
          {fields.some(({ name }) => name === 'maskPattern') ? <Sample service={typed} /> : null}
        </Section>
      ))}
      <OrderedList form={form} kind={QUESTION_LIST} />
      <OrderedList form={form} kind={RULE_LIST}>
        {typed.rules.length > 0 ? <Sample service={typed} /> : null}
      </OrderedList>
    </>
  );
}

function Sample({ service }) {
  const [sample, setSample] = useState('');
  // A keyboard scanner ends the sample with Enter, which must not save the service.
  const holdEnter = (event) => event.key === 'Enter' && event.preventDefault();
  return (
    <>
      <TextInput
        {...AS_CODE}
        {...SAMPLE_FIELD}
        value={sample}
        onChange={({ target }) => setSample(target.value)}
        onKeyDown={holdEnter}
      />
      <Banner {...trySample(service, sample)} />
    </>
  );
}
