import { buffer, text } from 'node:stream/consumers';
import { read, utils } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import { adminWithService, PASSWORD, scanOf } from '../support/callers.js';
import { exportRows, postPicture } from '../support/dataFlow.js';
import { serverForTests } from '../support/server.js';
import { fillIn, pagesForTests, press, textOn } from './pages.js';

const server = serverForTests();
const { openConsole } = pagesForTests(server);

async function withScans(values) {
  const { admin, service } = await adminWithService(server);
  return {
    admin,
    service,
    scans: await admin.postScans(values.map((value) => scanOf(service, value))),
  };
}

async function scanAwaitingPicture() {
  const questions = [{ id: 'photo', type: 'photo', prompt: 'Damage' }];
  const { admin, service } = await adminWithService(server, { questions });
  const answers = [{ questionId: 'photo', value: '', mediaPath: 'a.jpg' }];
  return { admin, scan: await admin.scan(service, 'A1', { answers }) };
}

async function fileSavedBy(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action]);
  return download.createReadStream();
}

describe('the filters', () => {
  test('stay after a reload', async () => {
    const { admin } = await withScans(['A100', 'Z200']);
    const page = await openConsole(admin, '/scans');
    await fillIn(page, { 'Search scans': 'Z2' });
    await page.waitForURL(/q=Z2/);

    await page.reload();

    await page.getByText('Z200').waitFor();
    expect(await textOn(page)()).not.toContain('A100');
  });

  test("are cleared by the menu's link", async () => {
    const { admin } = await withScans(['A100', 'Z200']);
    const page = await openConsole(admin, '/scans?q=Z2');

    await page.getByRole('link', { name: 'Scans', exact: true }).click();

    await expect.poll(textOn(page)).toContain('A100');
  });

  test.each([
    [{ From: '0202-03-01' }, 'From', 'Enter a day between the years 1970 and 2999.'],
    [{ From: '2027-03-02', To: '2027-03-01' }, 'To', 'The last day cannot be before the first.'],
  ])('%o gets a message at %s', async (typed, label, message) => {
    const page = await openConsole((await withScans(['A100'])).admin, '/scans');

    await fillIn(page, typed);

    await expect
      .poll(() => page.getByRole('search').innerText())
      .toMatch(new RegExp(`${label}\\s+${message}`));
    expect(await textOn(page)()).not.toContain('Could not load');
  });
});

describe('the export', () => {
  test('is an XLSX of just the scans on screen', async () => {
    const { admin } = await withScans(['00123', 'Z200']);
    const page = await openConsole(admin, '/scans?q=001');

    const file = await fileSavedBy(page, press(page, 'Export XLSX'));

    expect(utils.sheet_to_json(read(await buffer(file)).Sheets.Sheet1)).toMatchObject([
      { value: '00123' },
    ]);
  });

  test('can be a CSV', async () => {
    const { admin, scans } = await withScans(['A100']);
    const page = await openConsole(admin, '/scans');
    await press(page, 'Other formats');

    const file = await fileSavedBy(
      page,
      page.getByRole('menuitem', { name: 'Export CSV' }).click(),
    );

    expect(await text(file)).toContain(scans[0].id);
  });

  test("a picture's link in it opens the picture, after a sign-in", async () => {
    const { admin, scan } = await scanAwaitingPicture();
    await postPicture(admin, { scanId: scan.id });
    const page = await openConsole(null, '/register');
    await page.goto((await exportRows(admin))[0].Damage);
    await fillIn(page, { 'E-mail or username': admin.user.username, Password: PASSWORD });

    await press(page, 'Sign in');

    expect(await page.getByAltText('The photo').getAttribute('src')).toMatch(/^data:image\/jpeg/);
  });
});

describe('an open scan', () => {
  test('shows its picture once that arrives', async () => {
    const { admin, scan } = await scanAwaitingPicture();
    const page = await openConsole(admin, `/scans?scan=${scan.id}`);
    await page.getByText('has not arrived yet').waitFor();

    await postPicture(admin, { scanId: scan.id });

    await expect.poll(() => page.getByAltText('Damage').count()).toBe(1);
  });

  test.each(['Void this scan', "Erase this person's data"])(
    'stays open after Escape on %s',
    async (action) => {
      const { admin, scans } = await withScans(['A100']);
      const page = await openConsole(admin, `/scans?scan=${scans[0].id}`);
      await press(page, action);
      const cancel = page.getByRole('button', { name: 'Cancel' });
      await cancel.waitFor();

      await page.keyboard.press('Escape');

      await cancel.waitFor({ state: 'hidden' });
      expect(await page.getByRole('dialog').count()).toBe(1);
    },
  );
});

describe('a missed scan', () => {
  async function typeMissedScan(fields) {
    const { admin, service } = await adminWithService(server);
    const page = await openConsole(admin, `/scans?serviceId=${service.id}`);
    await press(page, 'Add a missed scan');
    await fillIn(page, { Value: 'E2', 'Why it was missed': 'Forgot', ...fields });
    return page;
  }

  test('is tagged in the list', async () => {
    const page = await typeMissedScan();

    await press(page, 'Add scan');

    await expect
      .poll(() => page.getByRole('table', { name: 'Scans' }).innerText())
      .toContain('Added by hand');
  });

  test('in the future is refused at its day', async () => {
    const page = await typeMissedScan({ Day: '2999-01-01' });

    await press(page, 'Add scan');

    await expect.poll(textOn(page)).toMatch(/Day\s+A missed scan cannot be in the future/);
  });
});

test('a person is erased after what is held about them has been shown', async () => {
  const { admin } = await withScans(['A100']);
  const page = await openConsole(admin, '/scans');
  await press(page, 'Erase a person');
  await page.getByLabel('Their whole code').fill('A100');
  await press(page, 'Find');
  await page.getByText('1 scan', { exact: true }).waitFor();

  await press(page, 'Erase');

  await expect.poll(() => admin.get('/scans')).toMatchObject({ scans: [{ erased: true }] });
});

test('two long codes that differ at the end are told apart', async () => {
  const start = `https://tickets.example/${'x'.repeat(200)}`;
  const { admin } = await withScans([`${start}?id=1`, `${start}?id=2`]);

  const page = await openConsole(admin, '/scans');

  await expect.poll(() => page.getByRole('button', { name: /…x+\?id=[12]$/ }).count()).toBe(2);
});

test('the other matches of a search follow the exact ones unasked', async () => {
  const { admin } = await withScans(['Z123', 'Z1234']);

  const page = await openConsole(admin, '/scans?q=Z123');

  await expect.poll(textOn(page)).toMatch(/Z123\b.*Z1234/s);
});
