import { base64urlnopad, utf8 } from '@scure/base';

export type Bytes = Uint8Array<ArrayBuffer>;

const FORMAT = 1;

/** What a value is hashed, signed or encrypted for. None can pass for another. */
type Purpose =
  | 'roster'
  | 'key commitment'
  | 'chat key'
  | 'message'
  | 'reaction'
  | 'vote'
  | 'close'
  | 'file piece'
  | 'vault'
  | 'recovery'
  | 'recovery check'
  | 'safety number'
  | 'link commitment'
  | 'link digits'
  | 'link';

type Part = string | number | null | readonly Part[];

export const toJson = (value: unknown): Bytes =>
  utf8.decode(JSON.stringify(value)) as Bytes;

export const fromJson = (bytes: Uint8Array): unknown =>
  JSON.parse(utf8.encode(bytes));

/** The one encoding of all that is authenticated: a JSON array of texts and numbers, which reads one way only. */
export const labelled = (purpose: Purpose, ...parts: Part[]): Bytes =>
  toJson(['kith', FORMAT, purpose, ...parts]);

export const toText = (bytes: Uint8Array): string =>
  base64urlnopad.encode(bytes);

export const fromText = (text: string): Bytes =>
  base64urlnopad.decode(text) as Bytes;

export function joined(first: Uint8Array, second: Uint8Array): Bytes {
  const both = new Uint8Array(first.length + second.length);
  both.set(first);
  both.set(second, first.length);
  return both;
}

/** Five digits from each five bytes, for people to compare. */
export const digitGroups = (bytes: Bytes, count: number): string[] =>
  Array.from({ length: count }, (_, group) => {
    const five = bytes.subarray(5 * group, 5 * group + 5);
    const number = five.reduce((sum, byte) => sum * 256 + byte, 0);
    return String(number % 100_000).padStart(5, '0');
  });
