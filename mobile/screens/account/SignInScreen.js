import { useGoogleForm } from '@scanstead/client/account/browserSignIn.js';
import { useSignInForm } from '@scanstead/client/account/signIn.js';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { EmailField, StepField, Submit } from '../../components/account/fields.js';
import { GooglePasswordSheet } from '../../components/account/GooglePasswordSheet.js';
import { GuestScreen } from '../../components/account/GuestScreen.js';
import { SignedOutNotes } from '../../components/account/SignedOutNotes.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { PrivacyLink } from '../../components/PrivacyLink.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../constants/metrics.js';
import { useSignIn } from '../../hooks/account/useSignIn.js';
import { strings } from '../../locales/index.js';

const words = strings.account.signIn;

export function SignInScreen() {
  const { onSession, visitProvider, passwordStep } = useSignIn();
  const form = useSignInForm(onSession);
  const google = useGoogleForm(visitProvider);
  const openWithEmail = (pathname) =>
    router.navigate({ pathname, params: { email: form.email ?? '' } });

  return (
    <GuestScreen first title={words.title} lead={words.lead}>
      <SignedOutNotes />
      <EmailField form={form} name="username" label={words.username} next="password" />
      <StepField
        form={form}
        name="password"
        label={strings.account.password}
        autoComplete="current-password"
        password
      />
      <Submit form={form} label={words.submit} />
      {form.email ? (
        <Button kind="link" label={words.forgot} onPress={() => openWithEmail('/reset-password')} />
      ) : null}
      <Button
        kind="secondary"
        icon="qr-code-outline"
        label={strings.account.join.title}
        onPress={() => router.navigate('/join')}
      />

      <Text kind="detail" muted style={styles.or}>
        {words.or}
      </Text>
      <Banner message={google.failure} />
      <View style={styles.providers}>
        <Button
          kind="secondary"
          icon="logo-google"
          label={words.google}
          busy={google.isSubmitting}
          onPress={google.submit}
          style={styles.provider}
        />
        <Button
          kind="secondary"
          icon="key-outline"
          label={words.sso}
          onPress={() => openWithEmail('/single-sign-on')}
          style={styles.provider}
        />
      </View>
      <Button
        kind="link"
        label={words.register}
        onPress={() => router.navigate('/register')}
        style={styles.register}
      />
      <PrivacyLink />
      {passwordStep ? <GooglePasswordSheet {...passwordStep} /> : null}
    </GuestScreen>
  );
}

const styles = StyleSheet.create({
  or: { textAlign: 'center' },
  providers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  provider: { flexGrow: 1 },
  register: { marginTop: 'auto' },
});
