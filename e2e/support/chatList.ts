import type { Page } from '@playwright/test';
import { answer, button } from './locators';

/** A row's name starts with its title, and goes on with its time, preview and marks. */
export const chatRow = (page: Page, title: string) =>
  button(page, new RegExp(`^${title} .*\\d:\\d`)).first();

export async function fromRowMenu(page: Page, title: string, action: string) {
  await chatRow(page, title).click({ button: 'right' });
  await answer(page, action);
}
