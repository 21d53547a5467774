import { expect, test } from 'vitest';
import { allowPreview } from '../../dev/allowPreview.js';
import { renderSheet } from '../../dev/pictures/sheet.js';
import { newAdmin, newEmail, PASSWORD, serviceWithRows } from '../support/callers.js';
import { serverForTests } from '../support/server.js';
import { scansOnServer } from '../support/stored.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests({ externals: { plugins: [allowPreview] } });
const { openPhone } = pagesForTests(server);

async function scanScreenWith(rows, fields) {
  const admin = await newAdmin(server, { plan: 'free' });
  const service = await serviceWithRows(admin, rows, fields);
  const page = await openPhone(admin);
  await page.getByText('Ready offline').click();
  return { admin, service, page };
}

async function holdUpPictureOf(page, values, symbology) {
  const codes = values.map((value) => ({ value, symbology }));
  const buffer = await renderSheet(codes, { width: 1400, height: 1400 });
  const view = page.locator('img[src^="data:"]');
  const emptyView = await view.getAttribute('src');
  await page
    .getByLabel('A picture file')
    .setInputFiles({ name: 'codes.jpg', mimeType: 'image/jpeg', buffer });
  await expect.poll(() => view.getAttribute('src')).not.toBe(emptyView);
}

test('a new organisation starts with no services and 0/50', async () => {
  const page = await openPhone();
  await press(page, 'Create an account');
  await fillIn(page, { 'Organisation name': 'Harbour', 'E-mail': newEmail(), Password: PASSWORD });

  await press(page, 'Create account');

  await expect.poll(textOn(page)).toMatch(/0\/50.*Create your first service/s);
});

test('a first service is made with a database to put values in', async () => {
  const admin = await newAdmin(server, { plan: 'free' });
  const page = await openPhone(admin);
  await press(page, 'Create your first service');
  await press(page, 'Blank');
  await fillIn(page, { 'Service name': 'Main gate' });
  await press(page, 'Create service');
  await press(page, 'Add a value');
  await fillIn(page, { Value: 'A100', Response: 'Ada Lovelace' });
  await press(page, 'Save');
  await press(page, 'Start scanning');

  await holdUpPictureOf(page, ['A100'], 'code128');

  await expect.poll(textOn(page)).toMatch(/Valid.*Ada Lovelace/s);
});

test('a pictured barcode reaches PostgreSQL with who, what, when, how and which service', async () => {
  const { admin, service, page } = await scanScreenWith(['A100']);
  const before = new Date().toISOString();

  await holdUpPictureOf(page, ['A100'], 'code128');

  await expect
    .poll(() => scansOnServer(server, service))
    .toMatchObject([
      {
        username: admin.user.username,
        value: 'A100',
        scannedAt: expect.toSatisfy((time) => time > before),
        captureType: 'camera',
        symbology: 'code128',
        result: 'valid',
      },
    ]);
});

test('Batch mode gives 12 results for a picture of 12 codes', async () => {
  const parcels = Array.from({ length: 12 }, (_, index) => `PARCEL-${index + 10}`);
  const { page } = await scanScreenWith(parcels, { defaultMode: 'batch' });
  await holdUpPictureOf(page, parcels, 'qr');

  await press(page, 'Scan all');

  await expect.poll(textOn(page)).toContain('12 valid');
  expect((await page.getByText(/^PARCEL/).allInnerTexts()).sort()).toEqual(parcels);
});

test('a scan made offline reaches the server once the network is back', async () => {
  const { service, page } = await scanScreenWith(['A100']);
  await page.context().setOffline(true);
  await page.getByLabel('Scanner input').pressSequentially('A100\n');
  await page.getByText('Validated offline').waitFor();

  await page.context().setOffline(false);

  await expect
    .poll(() => scansOnServer(server, service))
    .toMatchObject([{ result: 'valid', offline: true }]);
});
