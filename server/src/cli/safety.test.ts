import { expect, test } from 'vitest';
import { defaultConfig } from '../platform/config';
import { requireSafeToServe } from './safety';
import { parseSetting } from './settings';

const check = given => () =>
  requireSafeToServe({ ...defaultConfig, ...given }, given);

const databaseUrl = 'postgres://kith@localhost/kith';

test.each([
  [{ host: '0.0.0.0' }, 'needs TLS'],
  [{ host: '::' }, 'needs TLS'],
  [{ host: 'localhost.example' }, 'needs TLS'],
  [{ host: '0.0.0.0', standIn: true, proxy: ['::1'] }, '--stand-in'],
  [{ smtpUrl: 'smtps://mail.example' }, 'go together'],
  [{ smtpUrl: 'smtp://mail.example', mailFrom: 'k@a.example' }, 'without TLS'],
  [
    {
      smtpUrl: 'smtps://mail.example',
      mailFrom: 'k@a.example',
      proxy: ['::1'],
    },
    '--public-url',
  ],
  [{ tlsCert: 'cert.pem' }, 'go together'],
  [{ redisUrl: 'redis://localhost' }, '--database-url'],
  [{ databaseUrl: 'postgres://db.example/kith' }, '--database-url'],
  [{ databaseUrl: 'postgres://db.example/kith?sslmode=prefer' }, 'without TLS'],
  [{ databaseUrl: `${databaseUrl}?host=db.example` }, 'without TLS'],
  [{ databaseUrl, redisUrl: 'redis://cache.example' }, '--redis-url'],
  [{ s3Url: 'http://a:b@store.example/kith' }, '--s3-url'],
  [{ smsUrl: 'http://sms.example/?{to}{text}' }, '--sms-url'],
  [{ sentryDsn: 'http://key@sentry.example/1' }, '--sentry-dsn'],
])('%j is refused', (given, cause) => {
  expect(check(given)).toThrow(cause);
});

test.each([
  { host: '::1' },
  { smtpUrl: 'smtp://mail.example?requireTLS=true', mailFrom: 'k@a.example' },
  { smtpUrl: 'smtp://127.0.0.1:25', mailFrom: 'k@a.example', standIn: true },
  { host: '0.0.0.0', tlsCert: 'cert.pem', tlsKey: 'key.pem' },
  { host: '0.0.0.0', proxy: ['192.0.2.0/24'] },
  { databaseUrl: 'postgres:///kith?host=/run/postgresql' },
  { databaseUrl: 'postgres://db.example/kith?sslmode=verify-full' },
  { databaseUrl, redisUrl: 'rediss://cache.example' },
  { s3Url: 'http://a:b@store.example/kith', privateNetwork: true },
])('%j is allowed', given => {
  expect(check(given)).not.toThrow();
});

test('settings are read as people write them, and an error repeats no password', () => {
  expect(parseSetting('smsCountries', ' de, at ')).toEqual(['DE', 'AT']);
  expect(parseSetting('privateNetwork', 'False')).toBe(false);
  expect(parseSetting('rates', 'smsPerDay=5/60')).toEqual({
    ...defaultConfig.rates,
    smsPerDay: { points: 5, seconds: 60 },
  });
  expect(() =>
    parseSetting('databaseUrl', 'mysql://kith:hunter2@localhost'),
  ).toThrow(/^(?!.*hunter2).*KITH_DATABASE_URL/);
});
