import samlify from 'samlify';
import { newSigningKey } from './certificate.js';
import { formButton, page, servePages } from './pages.js';

// samlify reads no request without an XML schema validator. This provider hears only from our server.
samlify.setSchemaValidator({ validate: async () => 'unchecked' });

/** A SAML identity provider for the server at `publicUrl`. Its page offers `emails`. */
export async function startSamlProvider(publicUrl, emails) {
  const pages = await servePages({
    '/metadata': () => provider.getMetadata(),
    '/sign-in': offerUsers,
  });
  let provider = withNewKey();

  function withNewKey() {
    const services = [
      { Binding: samlify.Constants.namespace.binding.redirect, Location: `${pages.url}/sign-in` },
    ];
    return samlify.IdentityProvider({
      entityID: `${pages.url}/metadata`,
      nameIDFormat: [samlify.Constants.namespace.format.emailAddress],
      singleSignOnService: services,
      singleLogoutService: services,
      ...newSigningKey(),
    });
  }

  /** The form that signs `email` in. `editMetadata` changes what the provider believes of our server. */
  async function answer(query, email, editMetadata = (metadata) => metadata) {
    const metadata = await (await fetch(`${publicUrl}/auth/sso/metadata`)).text();
    const server = samlify.ServiceProvider({ metadata: editMetadata(metadata) });
    const request = await provider.parseLoginRequest(server, 'redirect', { query });
    const { entityEndpoint, context } = await provider.createLoginResponse(
      server,
      request,
      'post',
      { email },
    );
    return {
      action: entityEndpoint,
      fields: { SAMLResponse: context, RelayState: query.RelayState },
    };
  }

  async function offerUsers(query) {
    const buttons = emails.map(async (email) =>
      formButton({ label: email, method: 'post', ...(await answer(query, email)) }),
    );
    return page('Stand-in identity provider', await Promise.all(buttons));
  }

  function changeKey() {
    provider = withNewKey();
  }

  return { metadataUrl: `${pages.url}/metadata`, answer, changeKey, stop: pages.stop };
}
