import { generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';

const KEY_BITS = 2048;

/** A new key and a certificate that it signs for itself, so that no key is kept in the repository. */
export function newSigningKey() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: KEY_BITS,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const name = [{ name: 'commonName', value: 'Stand-in identity provider' }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter.setFullYear(certificate.validity.notBefore.getFullYear() + 1);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { privateKey, signingCert: forge.pki.certificateToPem(certificate) };
}
