import { formatAddresses } from './formatAddresses.js';

test.each(['postgres://user:secret@localhost/db', 'postgres://user@localhost/db?password=secret'])(
  'the password of %s is not printed',
  (databaseUrl) => {
    expect(formatAddresses({ databaseUrl })).not.toContain('secret');
  }
);
