import type { Page } from '@playwright/test';

/** Screens below the top one stay mounted, so only what is in view counts. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** A row's name starts with its title, and ends with its time, preview and marks. */
export const chatRow = (page: Page, title: string) =>
  button(page, new RegExp(`^${title} .*\\d:\\d`)).first();

/** Presses a button of the open sheet or question. */
export const choose = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function fromRowMenu(page: Page, title: string, action: string) {
  await chatRow(page, title).click({ button: 'right' });
  await choose(page, action);
}
