import type { Page } from '@playwright/test';
import { answer, button } from '../../support/locators';

export const composer = (page: Page) =>
  page.getByRole('textbox', { name: 'Message', exact: true });

/** The rows that hold exactly this text, a quote of it included. */
export const bubble = (page: Page, text: string) =>
  page
    .getByRole('article')
    .filter({ has: page.getByText(text, { exact: true }) });

export const mark = (page: Page, text: string, name: string) =>
  bubble(page, text).getByRole('img', { name, exact: true });

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Chooses from a message's menu. */
export async function choose(page: Page, text: string, action: string) {
  const quoting = page.getByRole('button', { name: `: ${text}` });
  await bubble(page, text)
    .filter({ hasNot: quoting })
    .click({ button: 'right' });
  await answer(page, action);
}

/** Sends "note 1" to "note COUNT" through the API, and answers the messages. */
export async function sendNotes(person, chat, count: number) {
  await person.line();
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      person.say(chat, `note ${index + 1}`),
    ),
  );
}
