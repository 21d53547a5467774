import { useSubmitForm } from '@scanstead/client/useSubmitForm.js';
import { useState } from 'react';
import { z } from 'zod';
import { usePhone, usePreferences } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { ListRow } from '../ListRow.js';
import { Sheet } from '../Sheet.js';
import { FormTextField } from '../TextField.js';

/** Shows the preference `name`, and edits it in a sheet. `code` is passed to the field. */
export function TextPreferenceRow({ name, icon, schema, code }) {
  const words = strings.settings[name];
  const value = usePreferences((preferences) => preferences[name]);
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);

  return (
    <>
      <ListRow
        icon={icon}
        label={words.label}
        description={value || words.whenEmpty}
        onPress={() => setEditing(true)}
      />
      {editing ? <Editor name={name} schema={schema} code={code} onClose={close} /> : null}
    </>
  );
}

function Editor({ name, schema, code, onClose }) {
  const words = strings.settings[name];
  const { preferences } = usePhone();
  const { control, submit, failure } = useSubmitForm({
    schema: z.object({ [name]: schema }),
    defaultValues: { [name]: preferences.getState()[name] },
    async onSubmit(changed) {
      await preferences.setState(changed);
      onClose();
    },
  });

  const save = <Button label={strings.common.save} onPress={submit} />;
  return (
    <Sheet title={words.label} onClose={onClose} footer={save}>
      <FormTextField
        control={control}
        name={name}
        label={words.field}
        hint={words.hint}
        placeholder={words.placeholder}
        code={code}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Banner message={failure} />
    </Sheet>
  );
}
