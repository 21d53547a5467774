import { Anchor, Box, Button, PasswordInput, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { accountWords } from '@scanstead/client/account/words.js';
import { Link } from 'react-router';
import { Banner } from '../../components/Banner.jsx';
import { Form, FormField } from '../../components/Form.jsx';
import { useBrand } from '../../session/useSession.js';

/** A form before sign-in: heading, fields, button, and then what is in `footer`. */
export function GuestForm({ form, title, lead, submitLabel, footer, children }) {
  useDocumentTitle(`${title} · ${useBrand().name}`);
  return (
    <Form form={form}>
      <Box>
        <Title order={1} fz={24}>
          {title}
        </Title>
        <Text size="sm" c="dimmed" mt={4}>
          {lead}
        </Text>
      </Box>
      {children}
      <Banner message={form.failure} />
      <Button type="submit" size="md" loading={form.isSubmitting}>
        {submitLabel}
      </Button>
      {footer}
    </Form>
  );
}

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label={accountWords.email}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...field }) {
  return (
    <FormField
      as={PasswordInput}
      name="password"
      label={accountWords.password}
      hint={isNew ? accountWords.passwordHint : null}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      visibilityToggleButtonProps={{ 'aria-label': 'Show what I type' }}
      {...field}
    />
  );
}

/** Leads `to` another page, or calls `onClick`. */
export function FooterLink(props) {
  const kind = props.to ? { component: Link } : { component: 'button', type: 'button' };
  return <Anchor size="sm" fw={600} mx="auto" {...kind} {...props} />;
}
