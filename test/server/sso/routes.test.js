import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startSamlProvider } from '../../../dev/standIns/samlProvider.js';
import { startTxtRecords } from '../../../dev/standIns/txtRecords.js';
import {
  apiKeyOf,
  APP_RETURN_URL,
  appWithVerifier,
  letMinutesPass,
  publicSettings,
  visit,
} from '../../support/accounts.js';
import { newAdmin } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const settings = { ...(await publicSettings()), OUTBOUND_ALLOW: '127.0.0.1' };
const provider = await startSamlProvider(settings.PUBLIC_URL, []);
const dns = await startTxtRecords();
const resolveTxt = vi.fn(dns.resolveTxt);
const server = serverForTests({ settings, externals: { resolveTxt } });
afterAll(() => Promise.all([provider.stop(), dns.stop()]));

const newDomain = () => `${randomUUID()}.example`;
const connect = (admin, domain, metadataUrl = provider.metadataUrl) =>
  admin.post('/organisation/sso', { domain, metadataUrl });

async function organisationWithSso(domain = newDomain(), save = connect) {
  const admin = await newAdmin(server);
  const { connection } = await save(admin, domain);
  dns.add(domain, connection.txtRecord);
  await admin.post('/organisation/sso/prove');
  return { admin, domain, email: admin.user.username };
}

/** Goes as far as the provider's signed answer, which the browser has yet to post to our server. */
async function answerFor({ domain, email }, editMetadata) {
  const { api, attempt, finish } = appWithVerifier(server);
  const { url } = await api.get('/auth/sso', { params: { domain, ...attempt } });
  const query = Object.fromEntries(new URL(url).searchParams);
  return { ...(await provider.answer(query, email, editMetadata)), finish };
}

function post({ action, fields }, SAMLResponse = fields.SAMLResponse) {
  return visit(action, { method: 'POST', body: new URLSearchParams({ ...fields, SAMLResponse }) });
}

async function signInWith(answer, SAMLResponse) {
  return answer.finish((await post(answer, SAMLResponse)).headers.get('location'));
}

const edited = ({ fields }, from, to) => btoa(atob(fields.SAMLResponse).replace(from, to));

describe('single sign-on', () => {
  test('signs in the user that a signed assertion names', async () => {
    const organisation = await organisationWithSso();

    const session = await signInWith(await answerFor(organisation));

    expect(session.user).toEqual(organisation.admin.user);
  });

  test('takes a provider that signs the whole response instead', async () => {
    const signResponse = (metadata) => metadata.replace('WantAssertionsSigned="true"', '');

    const answer = await answerFor(await organisationWithSso(), signResponse);

    expect(atob(answer.fields.SAMLResponse)).toMatch(/<\/ds:Signature>.*<saml:Assertion/s);
    expect(await signInWith(answer)).toHaveProperty('token');
  });

  test('takes a whole e-mail address for the domain', async () => {
    const { domain, email } = await organisationWithSso();

    const answer = await answerFor({ domain: ` Ada@${domain.toUpperCase()}`, email });

    expect(await signInWith(answer)).toHaveProperty('token');
  });

  test("never signs in another organisation's user", async () => {
    const { domain } = await organisationWithSso();
    const { user } = await newAdmin(server, { email: `ada@${domain}` });

    const answer = await answerFor({ domain, email: user.username });

    await expect(signInWith(answer)).rejects.toMatchObject({ code: 'no_such_user' });
  });

  test("follows a provider's new key within the hour", async () => {
    const organisation = await organisationWithSso();

    provider.changeKey();
    letMinutesPass(60);

    expect(await signInWith(await answerFor(organisation))).toHaveProperty('token');
  });
});

describe('a response is refused', () => {
  test('when it has expired', async () => {
    const answer = await answerFor(await organisationWithSso());

    letMinutesPass(7);

    await expect(signInWith(answer)).rejects.toThrow('No valid subject confirmation');
  });

  test('when it is posted again', async () => {
    const answer = await answerFor(await organisationWithSso());
    await signInWith(answer);

    expect((await post(answer)).headers.get('location')).toBe(APP_RETURN_URL);
  });

  test('when it answers another sign-in', async () => {
    const organisation = await organisationWithSso();
    const { fields } = await answerFor(organisation);

    const signingIn = signInWith(await answerFor(organisation), fields.SAMLResponse);

    await expect(signingIn).rejects.toThrow('InResponseTo is not valid');
  });

  test('when it was altered to name someone else', async () => {
    const { domain, email } = await organisationWithSso();
    const answer = await answerFor({ domain, email: 'visitor' });

    await expect(signInWith(answer, edited(answer, '>visitor<', `>${email}<`))).rejects.toThrow(
      'Invalid signature',
    );
  });

  test('when it is not signed', async () => {
    const answer = await answerFor(await organisationWithSso());

    const unsigned = edited(answer, /<ds:Signature.*<\/ds:Signature>/s, '');

    await expect(signInWith(answer, unsigned)).rejects.toThrow('Invalid signature');
  });

  test('when its key is not in the metadata', async () => {
    const organisation = await organisationWithSso();

    provider.changeKey();

    await expect(signInWith(await answerFor(organisation))).rejects.toThrow('Invalid signature');
  });

  test('when it is for another audience', async () => {
    const forAnother = (metadata) => metadata.replace(/entityID="[^"]+"/, 'entityID="urn:another"');

    const answer = await answerFor(await organisationWithSso(), forAnother);

    await expect(signInWith(answer)).rejects.toThrow('audience mismatch');
  });
});

describe('a domain', () => {
  test("is not proved by another organisation's TXT record", async () => {
    const { domain } = await organisationWithSso();
    const admin = await newAdmin(server);
    await connect(admin, domain);

    await expect(admin.post('/organisation/sso/prove')).rejects.toMatchObject({
      code: 'record_not_found',
    });
  });

  test.each([
    ['ENODATA', 'The TXT record was not found'],
    ['ENOTFOUND', 'Check its spelling'],
    ['ESERVFAIL', 'could not be looked up (ESERVFAIL)'],
  ])('whose look-up ends in %s is told "%s"', async (code, message) => {
    const admin = await newAdmin(server);
    await connect(admin, newDomain());
    resolveTxt.mockRejectedValueOnce({ code });

    await expect(admin.post('/organisation/sso/prove')).rejects.toThrow(message);
  });

  test('signs nobody in until it is proved, also after another one was', async () => {
    const { admin, email } = await organisationWithSso();
    const domain = newDomain();

    await connect(admin, domain);

    await expect(answerFor({ domain, email })).rejects.toThrow(`not set up for ${domain}`);
  });

  test('serves one organisation at a time', async () => {
    const { domain } = await organisationWithSso();

    await expect(organisationWithSso(domain)).rejects.toMatchObject({ code: 'domain_taken' });
  });

  test('passes to a new owner once the old record is gone', async () => {
    const { domain } = await organisationWithSso();
    dns.clear(domain);

    const newOwner = await organisationWithSso(domain);

    expect(await signInWith(await answerFor(newOwner))).toMatchObject({
      user: newOwner.admin.user,
    });
  });

  test('signs nobody in once its connection is removed', async () => {
    const organisation = await organisationWithSso();
    const answer = await answerFor(organisation);

    await organisation.admin.delete('/organisation/sso');

    await expect(signInWith(answer)).rejects.toThrow('switched off');
  });
});

test.each([
  ['a web page', `${dns.url}/`, "not an identity provider's SAML metadata"],
  ['a missing page', `${dns.url}/missing`, 'status 404'],
  ['plain HTTP elsewhere', dns.url.replace('127.0.0.1', 'localhost'), 'starting with https://'],
])('a metadata address that is %s gets a clear message', async (_, metadataUrl, message) => {
  await expect(connect(await newAdmin(server), newDomain(), metadataUrl)).rejects.toThrow(message);
});

describe('pasted metadata', () => {
  const paste = (metadataXml) => (admin, domain) =>
    admin.post('/organisation/sso', { domain, metadataXml });
  const metadataFile = async () => (await fetch(provider.metadataUrl)).text();

  test('signs users in, also after the hour at which an address is read again', async () => {
    const organisation = await organisationWithSso(newDomain(), paste(await metadataFile()));

    letMinutesPass(60);

    expect(await signInWith(await answerFor(organisation))).toHaveProperty('token');
  });

  test('may come as a Windows editor copies it', async () => {
    const file = `<?xml version="1.0" encoding="UTF-8"?>${await metadataFile()}`;
    const copied = `\uFEFF\r\n${file.replaceAll('><', '>\r\n  <')}\r\n`;

    const organisation = await organisationWithSso(newDomain(), paste(copied));

    expect(await signInWith(await answerFor(organisation))).toHaveProperty('token');
  });

  test('that is cut short gets a clear message at its field', async () => {
    const saving = organisationWithSso(newDomain(), paste((await metadataFile()).slice(0, 500)));

    await expect(saving).rejects.toThrow("metadataXml: This is not an identity provider's");
  });

  test.each([
    ['together with an address', { metadataUrl: provider.metadataUrl, metadataXml: '<a/>' }],
    ['left empty, with no address either', { metadataUrl: '', metadataXml: '' }],
  ])('is refused %s', async (_, metadata) => {
    const admin = await newAdmin(server);

    const saving = admin.post('/organisation/sso', { domain: newDomain(), ...metadata });

    await expect(saving).rejects.toThrow('either');
  });
});

test('the API key cannot connect a provider, which could sign in as an administrator', async () => {
  const key = await apiKeyOf(server, await newAdmin(server));

  await expect(connect(key, newDomain())).rejects.toMatchObject({ code: 'people_only' });
});
