import { Button, Fieldset, Stack, Text } from '@mantine/core';
import { accountWords } from '@scanstead/client/account/words.js';
import { Banner } from '../../components/Banner.jsx';
import { FormField } from '../../components/Form.jsx';

const words = accountWords.takeBack;

/** Appears in a form from `useUsernameForm` once its address has turned out to be in use. */
export function TakeBackAddress({ form }) {
  if (!form.takeBack) return null;
  const { email, mailing } = form.takeBack;
  return (
    <Fieldset legend={words.title}>
      <Stack gap="sm">
        <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {words.lead(email)}
        </Text>
        <Banner message={mailing.error?.message} />
        <Banner tone="good" message={mailing.isSuccess && words.sent} />
        <Button variant="default" loading={mailing.isPending} onClick={() => mailing.mutate()}>
          {words.send}
        </Button>
        <FormField
          control={form.control}
          name="addressCode"
          label={words.code}
          hint={words.codeHint}
          code
        />
      </Stack>
    </Fieldset>
  );
}
