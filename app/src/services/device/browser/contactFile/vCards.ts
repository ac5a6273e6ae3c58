import { decode } from 'quoted-printable';
import VCard from 'vcf';
import type { BookEntry } from '../../addressBook';
import { ContactFileError } from '../../contactFileError';

function valuesOf(card: VCard, field: string): string[] {
  return [card.data[field] ?? []].flat().map(property => {
    const { encoding, type, charset } = property.toJSON()[1];
    const value = property.valueOf() ?? '';
    if (!/quoted-printable/i.test(`${encoding} ${type}`)) return value;
    const bytes = Uint8Array.from(decode(value), byte => byte.charCodeAt(0));
    return new TextDecoder(String(charset ?? 'utf-8')).decode(bytes);
  });
}

/** Split at each semicolon that is not escaped. */
const partsOf = (value = '') =>
  [...`${value};`.matchAll(/((?:\\[^]|[^\\;])*);/g)].map(([, part]) => part);

function nameOf(card: VCard) {
  const [family, given, middle] = partsOf(valuesOf(card, 'n')[0]);
  const name =
    valuesOf(card, 'fn')[0]?.trim() ||
    [given, middle, family].filter(Boolean).join(' ') ||
    (partsOf(valuesOf(card, 'org')[0])[0] ?? '');
  return name.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1');
}

/** The library knows neither bare line feeds nor version 2.1's soft breaks. */
function withStandardLines(card: string) {
  const lines: string[] = [];
  for (const line of card.split(/\r*\n|\r/)) {
    const last = lines.at(-1)?.trimEnd() ?? '';
    if (last.endsWith('=') && /^[^:]*quoted-printable/i.test(last)) {
      lines[lines.length - 1] = last.slice(0, -1) + line;
    } else if (line.trim()) {
      lines.push(/^VERSION:/i.test(line) ? line.trimEnd() : line);
    }
  }
  return lines.join('\r\n');
}

export const isVCard = (text: string): boolean => /^BEGIN:VCARD/im.test(text);

export function readVCards(text: string): BookEntry[] {
  const cards = text.split(/^(?=BEGIN:VCARD)/im).filter(isVCard);
  return cards.map((source, index) => {
    try {
      const body = source.replace(/^(END:VCARD)[^]*/im, '$1');
      const card = new VCard().parse(withStandardLines(body));
      return { name: nameOf(card), numbers: valuesOf(card, 'tel') };
    } catch {
      throw new ContactFileError('brokenCard', index + 1);
    }
  });
}
