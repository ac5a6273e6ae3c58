import escapeHtml from 'escape-html';
import type { Wording } from './wording';

/** Markup that is safe to put in a page. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | Html[] | string | number | boolean | null | undefined;

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return part || part === 0 ? escapeHtml(String(part)) : '';
}

/** A template in which every value that is not itself `Html` stays text. */
export const tags = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: strings }, ...parts.map(markupOf)));

const STYLE = new Html(`
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif }
  body { max-width: 42rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  article { margin: .5rem 0; padding: .5rem .9rem; border-radius: .8rem; background: #8882 }
  article.mine { margin-left: 3rem; background: #39f3 }
  article:target { outline: 2px solid }
  article p { margin: .2rem 0; white-space: pre-wrap }
  .notice { text-align: center }
  img, video { display: block; max-width: 100%; max-height: 24rem; border-radius: .5rem }
`);

/** The start of a page that runs no script. Its body follows, and needs no closing. */
export const pageStart = (
  title: string,
  { language }: Wording,
): Html => tags`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<meta name="viewport" content="width=device-width">
<title>${title}</title>
<style>${STYLE}</style>
<h1 dir="auto">${title}</h1>
`;

export const paragraph = (text: Part): Html =>
  tags`${text && tags`<p dir="auto">${text}</p>`}`;

export const time = (iso: string, { timeOf }: Wording): Html =>
  tags`<time datetime="${iso}">${timeOf(iso)}</time>`;

export const href = (path: string): string =>
  path.split('/').map(encodeURIComponent).join('/');
