import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { AS_TYPED, FormTextField } from '../TextField.js';

const words = strings.account;

/** A field whose return key moves on to the field named `next`, or without one submits the form. */
export function StepField({ form, next, ...field }) {
  return (
    <FormTextField
      control={form.control}
      enterKeyHint={next ? 'next' : 'go'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (next ? form.setFocus(next) : form.submit())}
      {...field}
    />
  );
}

export function EmailField(props) {
  return (
    <StepField
      name="email"
      label={words.email}
      inputMode="email"
      autoComplete="username"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <StepField
      name="password"
      hint={words.passwordHint}
      autoComplete="new-password"
      password
      {...props}
    />
  );
}

/** The form's button, under the reason why its last try failed. */
export function Submit({ form, ...button }) {
  return (
    <>
      <Banner message={form.failure} />
      <Button busy={form.isSubmitting} onPress={form.submit} {...button} />
    </>
  );
}
