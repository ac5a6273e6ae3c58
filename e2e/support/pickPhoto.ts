import { expect, type Page } from '@playwright/test';
import { photo } from '../../server/src/media/testing/fixtures';
import { button } from './locators';

/** Fills an empty photo field, and answers the attachment once it is uploaded. */
export async function pickPhoto(page: Page, label: string) {
  const chooser = page.waitForEvent('filechooser');
  const uploaded = page.waitForResponse(/\/uploads$|\/finish$/);
  await button(page, label).click();
  const file = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await photo() };
  await (await chooser).setFiles(file);
  const attachment = await (await uploaded).json();
  await expect(button(page, label)).toHaveAttribute('aria-busy', 'false');
  return attachment;
}
