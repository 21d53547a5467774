export const developerWords = {
  title: 'Developer',
  summary: 'API key, signing secret and postback log',
  reference: 'API reference',
  copied: 'Copied',
  key: {
    title: 'API key',
    create: 'Create a key',
    copy: 'Copy the key',
    once: 'Copy this key now. It is not shown again.',
    renew: {
      label: 'Regenerate key',
      title: 'Regenerate the API key?',
      message: 'Every program that uses the present key stops working at once.',
    },
  },
  secret: {
    title: 'Signing secret',
    about: 'Your server checks postbacks with it, by the Standard Webhooks convention.',
    show: 'Show the secret',
    copy: 'Copy the secret',
    renew: {
      label: 'Regenerate secret',
      title: 'Regenerate the signing secret?',
      message: 'Your server will refuse postbacks until it has the new secret.',
    },
  },
  log: {
    title: 'Postback log',
    empty: {
      title: 'No postbacks yet',
      message: 'Give a service a postback URL, and each scan is sent there.',
    },
    noneInState: { title: 'None of these', message: 'Choose All to see the other postbacks.' },
    resend: 'Resend',
    resendAll: 'Resend all',
    test: 'Send a test',
  },
};
