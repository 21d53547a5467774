import { FREE_SCANS_PER_MONTH } from '@scanstead/core/intake/quota.js';
import { RESET_CODE_MINUTES } from '@scanstead/core/schemas/auth.js';
import { MIN_PASSWORD_LENGTH } from '@scanstead/core/schemas/user.js';

/** What phone and console both say about accounts. */
export const accountWords = {
  email: 'E-mail',
  password: 'Password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,

  signIn: {
    title: 'Welcome back',
    lead: 'Sign in with your work account.',
    username: 'E-mail or username',
    submit: 'Sign in',
    forgot: 'Forgot password?',
    or: 'or continue with',
    google: 'Google',
    sso: 'Single sign-on',
    register: 'Create an account',
  },

  googlePassword: {
    title: 'Is this your account?',
    password: "This account's password",
    passwordHint: 'Not your Google password.',
    submit: 'Continue',
    notMine: 'This is not my account',
  },

  takeBack: {
    title: 'Take the address back',
    lead: (email) =>
      `A code sent to ${email} moves the address here. The account that has it now gets another username, and keeps its data.`,
    send: 'E-mail a code',
    sent: 'The code is on its way.',
    code: 'Code from the e-mail',
    codeHint: 'Any code from the last hour works.',
  },

  register: {
    title: 'Create your organisation',
    lead: `You will be its administrator. The Free plan has ${FREE_SCANS_PER_MONTH} scans a month.`,
    organisationName: 'Organisation name',
    submit: 'Create account',
  },

  reset: {
    title: 'Reset your password',
    lead: 'We will e-mail you a code. If your username is not an e-mail address, ask your administrator.',
    send: 'Send code',
    haveCode: 'I already have a code',
    sentTitle: 'Check your e-mail',
    sentLead: (email) =>
      `If ${email} has an account, we have sent it a code. It works for ${RESET_CODE_MINUTES} minutes.`,
    code: 'Code',
    newPassword: 'New password',
    submit: 'Set password and sign in',
    again: 'Ask for a new code',
  },

  ssoSignIn: {
    title: 'Single sign-on',
    lead: "You will sign in on your organisation's own page.",
    domain: 'Organisation domain',
    domainHint: 'The part of your work e-mail after the @.',
    submit: 'Continue',
  },

  organisation: {
    title: 'Organisation',
    name: 'Organisation name',
    timeZone: 'Time zone',
    timeZoneHint:
      'Such as Europe/Berlin. It sets where a day begins in reports, exports and daily limits.',
    branded: 'Use your own brand',
    brandedHint: 'Your name, colour and logo on phones and in the console.',
    brandName: 'Brand name',
    color: 'Colour',
    colorHint: 'A hex colour such as #0F766E.',
    logoUrl: 'Logo address (optional)',
    logoHint: 'The https:// address of a square PNG or JPEG.',
    save: 'Save',
    saved: 'Organisation saved',
  },

  sso: {
    title: 'Single sign-on',
    lead: 'Let your users sign in through your SAML 2.0 identity provider.',
    unavailable: 'Not available',
    addUs: '1. Add this service to your identity provider',
    addUsHint: "Have it send each user's username as the Name ID.",
    entityId: 'Entity ID',
    replyUrl: 'Reply address (ACS)',
    connect: '2. Enter its details',
    domain: 'Domain',
    domainHint: 'What your users type to sign in, such as example.com.',
    metadataUrl: 'Metadata address',
    metadataXml: 'Or the metadata file',
    metadataXmlHint:
      "If your provider gives a file, as Google Workspace does, paste all its text. Paste it again when the provider's certificate changes.",
    save: 'Save connection',
    saved: 'Connection saved',
    proveDomain: '3. Prove that the domain is yours',
    txtRecord: (domain) => `DNS TXT record for ${domain}`,
    prove: 'Check the record',
    on: (domain) => `Single sign-on is on for ${domain}.`,
    copy: (label) => `Copy ${label}`,
    copied: 'Copied',
    remove: {
      label: 'Remove connection',
      title: 'Remove single sign-on?',
      message: 'Your users will need their passwords to sign in.',
    },
  },

  deletion: {
    title: 'Delete account',
    user: {
      warning: (organisation) =>
        `You will be signed out everywhere, and your name will be removed. Your scans stay with ${organisation}, marked as those of a deleted user. This cannot be undone.`,
      button: 'Delete my account',
    },
    organisation: {
      warning: (organisation) =>
        `You are the last administrator, so this also deletes ${organisation} with all its users, services, databases, scans and photos. Export what you need first. This cannot be undone.`,
      button: 'Delete everything',
    },
    typeName: "Type the organisation's name to confirm",
    done: 'Your account has been deleted',
  },
};
