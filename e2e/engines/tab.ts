import { By, type WebDriver } from 'selenium-webdriver';
import { expect, vi } from 'vitest';

/** What a person does in a browser. Each step waits until it can be done. */
export class Tab {
  constructor(readonly browser: WebDriver) {}

  run = (script: string, ...values: unknown[]): Promise<any> =>
    this.browser.executeScript(`return (${script})`, ...values);

  /** The last match that shows: sheets and the top screen come last. */
  private on<T>(
    selector: string,
    act: (element: any) => Promise<T>,
    name?: string,
  ) {
    return vi.waitFor(
      async () => {
        const element = await this.run(
          `[...document.querySelectorAll(arguments[0])].findLast(
            one => (one.getClientRects().length || one.type === 'file') &&
              (!arguments[1] || arguments[1] === (one.getAttribute('aria-label') ?? one.textContent)))`,
          selector,
          name ?? '',
        );
        if (!element) {
          throw new Error(`No ${name ?? selector} in: ${await this.text()}`);
        }
        return act(element);
      },
      { timeout: 45_000, interval: 200 },
    );
  }

  text = () => this.browser.findElement(By.css('body')).getText();

  shows = (text: string) => expect.poll(this.text).toContain(text);

  type = (selector: string, ...keys: string[]) =>
    this.on(selector, element => element.sendKeys(...keys));

  tap = (label: string) =>
    this.on(
      '[role=button]:not([aria-disabled=true])',
      element => element.click(),
      label,
    );

  read = (selector: string, expression: string) =>
    this.on(selector, element =>
      this.run(`arguments[0].${expression}`, element),
    );

  /** WebDriver cannot answer the system's dialog, so it fills the input instead. */
  async attach(source: string, path: string) {
    await this.run('HTMLInputElement.prototype.click = () => {}, 0');
    await this.tap('Attach');
    await this.tap(source);
    await this.type('input[type=file]', path);
  }
}
