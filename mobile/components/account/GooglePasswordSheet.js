import { useGooglePasswordForm } from '@scanstead/client/account/browserSignIn.js';
import { router } from 'expo-router';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Sheet } from '../Sheet.js';
import { Text } from '../Text.js';
import { StepField, Submit } from './fields.js';

const { googlePassword: words, signIn } = strings.account;

/** Ends a first Google sign-in. The server's `question` names the account's organisation. */
export function GooglePasswordSheet({ question, returnedUrl, verifier, onSession, onClose }) {
  const form = useGooglePasswordForm(returnedUrl, verifier, onSession);

  function leaveFor(path) {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet title={words.title} onClose={onClose}>
      <Text>{question}</Text>
      <StepField
        form={form}
        name="password"
        label={words.password}
        hint={words.passwordHint}
        autoComplete="current-password"
        password
      />
      <Submit form={form} label={words.submit} />
      <Button kind="link" label={signIn.forgot} onPress={() => leaveFor('/reset-password')} />
      <Button kind="link" label={words.notMine} onPress={() => leaveFor('/register')} />
    </Sheet>
  );
}
