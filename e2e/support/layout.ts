import { expect, type Page } from '@playwright/test';
import { createRequire } from 'node:module';

// To Node, the app's files are CommonJS.
const { LANGUAGES, wordsIn } = createRequire(import.meta.url)(
  '../../app/src/i18n/areas',
);

const textsOf = (words: object | string): string[] =>
  typeof words === 'string' ? [words] : Object.values(words).flatMap(textsOf);

const OWN_WORDS = LANGUAGES.flatMap(language => textsOf(wordsIn(language)));

/** Changes the browser's own font size setting. */
export async function setTextScale(page: Page, scale: number) {
  const standard = 16 * scale;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard } });
  await expect(page.locator('html')).toHaveCSS('font-size', `${standard}px`);
}

/** Controls that a thumb would miss, or that the keyboard cannot reach. */
export const controlFaults = (page: Page) =>
  page
    .locator(
      'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider], [tabindex="0"]:not([role=none], [role=presentation])',
    )
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls.flatMap(control => {
        const { width, height } = control.getBoundingClientRect();
        const name = control.ariaLabel ?? control.textContent;
        // A link within a sentence is as large as its words.
        const inline = getComputedStyle(control).display === 'inline';
        const faults = {
          small: !inline && Math.min(width, height) < 43.5,
          'no role': control.matches('div:not([role])'),
          'no tab stop': control.tabIndex < 0 && !control.ariaDisabled,
        };
        return Object.keys(faults)
          .filter(fault => faults[fault])
          .map(fault => `${fault}: ${name}`);
      }),
    );

/** Text that is cut off or spills out. Only what people wrote may end in an ellipsis. */
export const textFaults = (page: Page) =>
  page.evaluate(ownWords => {
    function wordsOf(node: Node) {
      return [...node.textContent!.matchAll(/[^\s-]+/g)].flatMap(word => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return [...range.getClientRects()];
      });
    }

    function isCut(node: Node, holder: Element) {
      const text = node.textContent!.replace(/\d+/, '{{count}}');
      const own = ownWords.includes(text);
      const words = wordsOf(node);

      let scrolls = false;
      for (let box: any = holder; box; box = box.parentElement) {
        const { textOverflow, overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'auto' || (textOverflow === 'ellipsis' && !own)) {
          break;
        }
        scrolls ||= overflowY === 'auto';
        const clips = overflowY !== 'visible';
        if (!clips && box !== holder.parentElement) continue;
        const { left, right, top, bottom } = box.getBoundingClientRect();
        for (const ink of words) {
          const across = Math.max(left - ink.left, ink.right - right) > 1;
          // A line's box stands taller than its letters.
          const slack = ink.height / 4;
          const down = Math.max(top - ink.top, ink.bottom - bottom) > slack;
          if (across || (down && !scrolls)) return true;
        }
      }
      return false;
    }

    const faults: string[] = [];
    const texts = document.createTreeWalker(document, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      const holder = node.parentElement!;
      if (holder.checkVisibility() && isCut(node, holder)) {
        faults.push(node.textContent!);
      }
    }
    return faults;
  }, OWN_WORDS);
