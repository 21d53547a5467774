import { failureOf } from '@scanstead/client/admin/fields.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { DiscardGuard } from '../DiscardGuard.js';
import { Screen } from '../Screen.js';

/** A screen around a form from `useSubmitForm`. Leaving it with changes asks first. */
export function FormScreen({ title, form, submitLabel = strings.common.save, children }) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const footer = (
    <>
      <Banner message={failureOf(form)} />
      <Button label={submitLabel} busy={isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      <DiscardGuard when={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
