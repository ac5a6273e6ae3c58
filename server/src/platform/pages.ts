import { randomUUID } from 'node:crypto';

const PAGE_SIZE = 100;
/** This many characters take a millisecond or two to load and write, and a message waits that long. */
const PAGE_TEXT = 64_000;

/** How many items to load next: fewer than the most, if those of this page were long. */
export function pageSizeAfter(page: object[], most = PAGE_SIZE): number {
  const length = page
    .flatMap(item => Object.values(item) as unknown[])
    .filter(value => typeof value === 'string')
    .reduce((sum, text) => sum + text.length, 0);
  if (length === 0) return most;
  return Math.min(most, Math.ceil((PAGE_TEXT * page.length) / length));
}

/** Stands for a list in JSON text. No user can guess it. */
const GAP = randomUUID();
/** The lists that the text being written has left gaps for. */
let gaps: Pages<unknown>[] | null = null;

type Load<T> = (ids: string[]) => Promise<T[]>;

/** A list that is loaded a page at a time, as the caller reads the answer. */
export class Pages<T> {
  constructor(
    private readonly ids: string[],
    private readonly load: Load<T>,
  ) {}

  async *[Symbol.asyncIterator](): AsyncGenerator<T[]> {
    for (let at = 0, size = PAGE_SIZE; at < this.ids.length;) {
      const page = await this.load(this.ids.slice(at, (at += size)));
      size = pageSizeAfter(page as object[]);
      yield page;
    }
  }

  toJSON(): string {
    if (!gaps) throw new Error('Pages are written by jsonOf');
    gaps.push(this);
    return GAP;
  }
}

export type List<T> = T[] | Pages<T>;

/** The shape, with any of its lists in pages. */
export type WithPages<T> = T extends (infer Item)[]
  ? List<WithPages<Item>>
  : T extends object
    ? { [K in keyof T]: WithPages<T[K]> }
    : T;

export const pagesIn = <T>(list: List<T>): Pages<T> | T[][] =>
  list instanceof Pages ? list : [list];

const idsOf = (rows: { id: string }[]): string[] => rows.map(row => row.id);

const inOrder =
  <T extends { id: string }>(load: Load<T>): Load<T> =>
  async ids => {
    const byId = new Map((await load(ids)).map(item => [item.id, item]));
    return ids.flatMap(id => byId.get(id) ?? []);
  };

/** The items with these rows' ids, in that order. `load` answers those that still exist. */
export const pagesOf = <T extends { id: string }>(
  rows: { id: string }[],
  load: Load<T>,
): Pages<T> => new Pages(idsOf(rows), inOrder(load));

/** Loaded at once if it is a single page. `load` keeps the order of the ids. */
export const listOf = async <T>(
  ids: string[],
  load: Load<T>,
): Promise<List<T>> =>
  ids.length > PAGE_SIZE ? new Pages(ids, load) : load(ids);

/** Like `pagesOf`, but loaded at once if it is a single page. */
export const inPages = <T extends { id: string }>(
  rows: { id: string }[],
  load: Load<T>,
): Promise<List<T>> => listOf(idsOf(rows), inOrder(load));

type Outline = [json: string, lists: Pages<unknown>[]];

function outlineOf(value: unknown, indent: number): Outline {
  const lists = (gaps = []);
  try {
    return [JSON.stringify(value, null, indent), lists];
  } finally {
    gaps = null;
  }
}

/** Each piece loads one page at most. */
async function* filledIn(
  [json, lists]: Outline,
  indent: number,
): AsyncGenerator<string> {
  const [first = '', ...rest] = json.split(`"${GAP}"`);
  yield first;
  for (const [index, list] of lists.entries()) {
    let opening = '[';
    for await (const page of list) {
      if (page.length === 0) continue;
      const [items, inner] = outlineOf(page, indent);
      yield* filledIn([opening + items.slice(1, -1), inner], indent);
      opening = ',';
    }
    yield `${opening === '[' ? '[]' : ']'}${rest[index]}`;
  }
}

/** As one text, or in pieces if the value holds pages. */
export function jsonOf(
  value: unknown,
  indent = 0,
): string | AsyncIterable<string> {
  const [json, lists] = outlineOf(value, indent);
  return lists.length === 0 ? json : filledIn([json, lists], indent);
}
