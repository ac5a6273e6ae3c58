import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** A whole text, but not on the screens that the top one covers. */
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Taps a button of the open sheet or question. */
export const answer = (page: Page, name: string) =>
  button(page.getByRole('dialog'), name).click();
