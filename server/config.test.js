import { parseConfig } from './config.js';

const DATABASE_URL = 'postgres://localhost/yau_lok';

test('by default trusts no proxy and polls no feed', () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({ trustedProxies: [], realtimeUrls: [] });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

test('splits a list at commas', () => {
  const config = parseConfig({ DATABASE_URL, TRUST_PROXY: 'loopback, 10.0.0.0/8' });

  expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', 'localhost'],
  ['DATABASE_URL', 'postgres://user:a/b@host/db'],
  ['DATABASE_TIMEOUT_MS', '0'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'verbose'],
  ['GTFS_REALTIME_URLS', 'ftp://operator.example/feed.pb'],
])('names %s when it is %p', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`Set ${name} to`);
});

test('keeps an invalid value out of the message', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:hunter2@host/db' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') })
  );
});
