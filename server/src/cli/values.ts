// The kinds of value that a setting can take, read from what a host typed.
import { EmailAddress, type RateName, RATES } from '@kith/protocol';
import { existsSync } from 'node:fs';
import * as v from 'valibot';
import type { Config } from '../platform/config';

export const Text = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('must not be empty'),
);
const Whole = v.pipe(
  Text,
  v.digits('must be a whole number'),
  v.transform(Number),
);
export const Port = v.pipe(Whole, v.maxValue(65_535, 'must be at most 65535'));
export const Megabytes = v.pipe(
  Whole,
  v.transform(count => count * 1024 ** 2),
);
export const File = v.pipe(
  Text,
  v.check(path => existsSync(path), 'names no file'),
);
export const List = v.pipe(
  Text,
  v.transform(text => text.split(/[\s,]+/).filter(Boolean)),
);
export const Switch = v.pipe(
  Text,
  v.toLowerCase(),
  v.picklist(['true', '1', 'false', '0'], 'must be true or false'),
  v.transform(text => text === 'true' || text === '1'),
);
export const Mailbox = v.pipe(
  Text,
  v.check(text => v.is(EmailAddress, text), 'must be an email address'),
  EmailAddress,
);

const HEADER_LINE = /^([\w-]+):\s*([ -~]+)$/;

export const Header = v.pipe(
  Text,
  v.regex(HEADER_LINE, 'must be one line, as "Name: value"'),
  v.transform(line => HEADER_LINE.exec(line)?.slice(1) as [string, string]),
);
export const Pattern = v.pipe(
  Text,
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    try {
      return new RegExp(dataset.value);
    } catch {
      addIssue({ message: 'must be a regular expression' });
      return NEVER;
    }
  }),
);

export const url = (...schemes: string[]): v.GenericSchema<string> =>
  v.pipe(
    Text,
    v.check(
      text =>
        URL.canParse(text) && schemes.some(one => text.startsWith(`${one}://`)),
      `must be a URL that starts with ${schemes.map(one => `${one}://`).join(' or ')}`,
    ),
  );

const OVERRIDE = new RegExp(
  `^(${Object.keys(RATES).join('|')})=([1-9]\\d*)/([1-9]\\d*)$`,
);

export const Rates = v.pipe(
  List,
  v.everyItem(
    item => OVERRIDE.test(item),
    `must be NAME=POINTS/SECONDS, with a NAME of ${Object.keys(RATES).join(', ')}`,
  ),
  v.transform(items => {
    const rates: Config['rates'] = { ...RATES };
    for (const item of items) {
      const [name, points, seconds] = item.split(/[=/]/);
      rates[name as RateName] = {
        points: Number(points),
        seconds: Number(seconds),
      };
    }
    return rates;
  }),
);
