import { TextInput } from '@mantine/core';
import { useSample } from '@scanstead/client/admin/useSample.js';
import { serviceWords as words } from '@scanstead/client/admin/words/services.js';
import { Banner } from '../../components/Banner.jsx';
import { Fields } from '../../components/Fields.jsx';
import { AS_CODE } from '../../components/Form.jsx';
import { Section } from '../../components/Page.jsx';
import { FoldedPart } from './FoldedPart.jsx';
import { OrderedList } from './OrderedList.jsx';

/** Every field of a form from `useServiceForm`. */
export function ServiceEditor({ form }) {
  const { control } = form;
  return (
    <>
      <Section title="Service">
        <Fields control={control} fields={form.fields} />
        <Banner tone="warning" message={form.warning} />
      </Section>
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

function Sample({ form }) {
  const { inputs, banner } = useSample(form);
  // A keyboard scanner ends the sample with Enter, which must not save the service.
  const holdEnter = (event) => event.key === 'Enter' && event.preventDefault();
  return (
    <>
      {inputs.map(({ onChange, ...input }) => (
        <TextInput
          key={input.label}
          {...AS_CODE}
          {...input}
          onChange={({ target }) => onChange(target.value)}
          onKeyDown={holdEnter}
        />
      ))}
      <Banner {...banner} />
    </>
  );
}
