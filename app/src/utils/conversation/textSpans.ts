import { findLinks, type Mention } from '@kith/protocol';

export type Span =
  | { kind: 'text'; text: string }
  | { kind: 'link'; text: string; href: string }
  | { kind: 'mention'; text: string; userId: string };

/**
 * Cuts a message into plain text, links and mentions. The sender chose the
 * mentions' ranges, so one that overlaps another or overruns is ignored.
 */
export function toSpans(
  text: string,
  mentions: readonly Mention[] = [],
): Span[] {
  const marks = [
    ...mentions.map(({ userId, start, length }) => ({
      start,
      end: start + length,
      mark: { kind: 'mention', userId } as const,
    })),
    ...findLinks(text).map(({ href, start, end }) => ({
      start,
      end,
      mark: { kind: 'link', href } as const,
    })),
  ].sort((a, b) => a.start - b.start);

  const spans: Span[] = [];
  let at = 0;
  for (const { start, end, mark } of marks) {
    if (start < at || end <= start || end > text.length) continue;
    if (start > at) spans.push({ kind: 'text', text: text.slice(at, start) });
    spans.push({ ...mark, text: text.slice(start, end) });
    at = end;
  }
  if (at < text.length) spans.push({ kind: 'text', text: text.slice(at) });
  return spans;
}

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The first letter decides, as in Unicode's bidirectional algorithm. */
export const isRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '');

const FEW_EMOJI =
  /^(?:(?:\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F)\p{Emoji_Modifier}?(?:\u200D\p{Extended_Pictographic}\uFE0F?)* ?){1,3}$/u;

/** Up to three emoji and nothing else, which are shown large. */
export const isFewEmoji = (text: string): boolean =>
  text.length <= 40 && FEW_EMOJI.test(text);
