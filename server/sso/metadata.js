import { MAX_SSO_METADATA_BYTES, ONLINE_URL_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import { webAddressSchema } from '@scanstead/core/schemas/common.js';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { z } from 'zod';

const REDIRECT_BINDING = 'urn:oasis:names:tc:SAML:2.0:bindings:HTTP-Redirect';
const NOT_METADATA =
  "This is not an identity provider's SAML metadata, with a signing certificate and an HTTP-Redirect sign-in address.";

const providerSchema = z.object({
  entityId: z.string().min(1),
  signInUrl: webAddressSchema,
  certificates: z.array(z.base64().min(1)).min(1),
});

/** Resolves to `{ provider }`, or to `{ problem }` in words for the administrator. */
export async function readMetadata(callCustomer, url) {
  const { problem, status, body } = await callCustomer({
    url,
    timeoutMs: ONLINE_URL_TIMEOUT_MS,
    maxBytes: MAX_SSO_METADATA_BYTES,
  });
  if (problem) return { problem };
  if (status !== 200) return { problem: `The address answered with status ${status}.` };
  return readMetadataXml(body);
}

/** The same for metadata that is at hand. */
export function readMetadataXml(xml) {
  try {
    return { provider: parseMetadata(xml) };
  } catch {
    return { problem: NOT_METADATA };
  }
}

function parseMetadata(xml) {
  const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
  const [descriptor] = elementsIn(document, 'IDPSSODescriptor');
  const signIn = elementsIn(descriptor, 'SingleSignOnService').find(
    (service) => service.getAttribute('Binding') === REDIRECT_BINDING,
  );
  const certificates = elementsIn(descriptor, 'KeyDescriptor')
    .filter((key) => key.getAttribute('use') !== 'encryption')
    .flatMap((key) => elementsIn(key, 'X509Certificate'))
    .map(({ textContent }) => textContent.replace(/\s/g, ''));

  return providerSchema.parse({
    entityId: descriptor.parentNode.getAttribute('entityID'),
    signInUrl: signIn.getAttribute('Location'),
    certificates,
  });
}

function elementsIn(parent, name) {
  return Array.from(parent.getElementsByTagNameNS('*', name));
}
