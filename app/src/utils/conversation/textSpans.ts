import {
  type CountryCode,
  findLinks,
  findMailAddresses,
  findPhoneNumbers,
  type Mention,
} from '@kith/protocol';
import { findMarkers, type Range, type TextFormat } from './markup';

/** What a stretch of text leads to: a web page, a number, a mail address or a person. */
interface Target {
  href?: string;
  userId?: string;
}

export interface Span extends Target {
  text: string;
  formats: readonly TextFormat[];
}

/** The sender chose the mentions' ranges, so one that overlaps another or overruns is ignored. */
function findTargets(
  text: string,
  mentions: readonly Mention[],
  region: CountryCode | undefined,
): (Range & Target)[] {
  let free = 0;
  return [
    ...mentions.map(({ userId, start, length }) => ({
      userId,
      start,
      end: start + length,
    })),
    ...findLinks(text),
    ...findMailAddresses(text),
    ...findPhoneNumbers(text, region),
  ]
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ start, end }) => {
      if (start < free || end <= start || end > text.length) return false;
      free = end;
      return true;
    });
}

/** Cuts a message into stretches that each look and act one way, less the markers. */
export function toSpans(
  text: string,
  mentions: readonly Mention[] = [],
  region?: CountryCode,
): Span[] {
  const targets = findTargets(text, mentions, region);
  const cuts = [...targets, ...findMarkers(text, targets)].sort(
    (a, b) => a.start - b.start,
  );

  const spans: Span[] = [];
  let formats: TextFormat[] = [];
  let at = 0;
  for (const { start, end, ...cut } of cuts) {
    if (start > at) spans.push({ text: text.slice(at, start), formats });
    at = end;
    if (!('format' in cut)) {
      spans.push({ ...cut, text: text.slice(start, end), formats });
    } else if (formats.includes(cut.format)) {
      formats = formats.filter(format => format !== cut.format);
    } else {
      formats = [...formats, cut.format];
    }
  }
  if (at < text.length) spans.push({ text: text.slice(at), formats });
  return spans;
}

const MAYBE_MARKER = /[*_~`]/;

/** A message's words as its bubble spells them, for where no format can be shown. */
export const withoutMarkers = (text: string): string =>
  MAYBE_MARKER.test(text)
    ? toSpans(text)
        .map(span => span.text)
        .join('')
    : text;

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
