import { useSubmitForm } from '@scanstead/client/useSubmitForm.js';
import { credentialsSchema, sessionSchema } from '@scanstead/core/schemas/auth.js';
import { Banner } from '../components/Banner.js';
import { Button } from '../components/Button.js';
import { Screen } from '../components/Screen.js';
import { AS_TYPED, FormTextField } from '../components/TextField.js';
import { usePhone } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';
import { startSession } from '../state/session.js';

const words = strings.account;

export function SignInScreen() {
  const phone = usePhone();
  const { control, submit, isSubmitting, failure } = useSubmitForm({
    schema: credentialsSchema,
    defaultValues: { username: '', password: '' },
    async onSubmit(credentials) {
      await startSession(
        phone,
        await phone.api.post('/auth/login', credentials, { schema: sessionSchema }),
      );
    },
  });

  return (
    <Screen tab title={words.signIn}>
      <FormTextField control={control} name="username" label={words.username} {...AS_TYPED} />
      <FormTextField control={control} name="password" label={words.password} password />
      <Banner message={failure} />
      <Button label={words.signIn} busy={isSubmitting} onPress={submit} />
    </Screen>
  );
}
