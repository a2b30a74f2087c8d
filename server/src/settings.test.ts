import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgresql://grove@db.example.com/grove',
  SMTP_URL: 'smtps://grove:word@mail.example.com',
  MAIL_FROM: 'hello@example.com',
  AUTH_SECRET: 'x'.repeat(32),
};

test('by default the server listens on loopback, and trusts no proxy and no origin', () => {
  expect(readSettings({ ...REQUIRED, PORT: '', TRUST_PROXY: ' ' })).toEqual({
    ...REQUIRED,
    HOST: '127.0.0.1',
    PORT: 3000,
    LOG_LEVEL: 'info',
  });
});

test('lists take commas and spaces', () => {
  const { TRUST_PROXY } = readSettings({ ...REQUIRED, TRUST_PROXY: 'loopback, 10.0.0.0/8 ::1,' });
  expect(TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8', '::1']);
});

test.each([
  ['DATABASE_URL', 'mysql://root:hunter2@db'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'nobody'],
  ['AUTH_SECRET', 'hunter2'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', '*'],
  ['LOG_LEVEL', 'loud'],
  ['REQUESTS_PER_MINUTE', 'many'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^;]+$`));
  expect(read).not.toThrow(value);
});
