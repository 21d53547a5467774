import { fillIn, press } from './pages.js';

/** The service editor of the console and of the phone, each opened at a path and worked in the same words. */
export function editorsFrom({ openConsole, openPhone }) {
  return {
    async console(admin, path) {
      const page = await openConsole(admin, `/services/${path}`);
      return editorOn(page, async (label, option) => {
        await page.getByRole('combobox', { name: label, exact: true }).click();
        await page.getByRole('option', { name: option }).first().click();
      });
    },
    async phone(admin, path) {
      const page = await openPhone(admin, `/manage/services/${path}`);
      return editorOn(page, async (label, option) => {
        await page.locator(`[aria-label^="${label}: "]`).click();
        await page.getByRole('radio', { name: option }).first().click();
      });
    },
  };
}

function editorOn(page, choose) {
  /** Types each text into its field, and makes each `{ choice }`. */
  async function enter(fields) {
    for (const [label, entry] of Object.entries(fields)) {
      await (entry.choice ? choose(label, entry.choice) : fillIn(page, { [label]: entry }));
    }
  }

  return {
    page,
    enter,
    unfold: (title) =>
      page.getByRole('button', { name: new RegExp(`^${title}`), expanded: false }).click(),
    async add(thing, fields) {
      await page.getByRole('button', { name: `Add a ${thing}` }).click();
      await enter(fields);
      await press(page, 'Done');
    },
    async save(button = 'Save') {
      await press(page, button);
      await page.getByText('Service saved').waitFor();
    },
  };
}
