import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { Text } from '../Text.js';
import { StepField } from './fields.js';

const words = strings.account.takeBack;

/** Appears in a form from `useUsernameForm` once its address has turned out to be in use. */
export function TakeBackAddress({ form }) {
  if (!form.takeBack) return null;
  const { email, mailing } = form.takeBack;
  return (
    <Card>
      <Text kind="title" role="heading">
        {words.title}
      </Text>
      <Text muted>{words.lead(email)}</Text>
      <Banner message={mailing.error?.message} />
      <Banner tone="good" message={mailing.isSuccess && words.sent} />
      <Button
        kind="secondary"
        label={words.send}
        busy={mailing.isPending}
        onPress={mailing.mutate}
      />
      <StepField form={form} name="addressCode" label={words.code} hint={words.codeHint} code />
    </Card>
  );
}
