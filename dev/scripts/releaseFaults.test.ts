import { expect, test } from 'vitest';
import { releaseFaults } from './releaseFaults';

const CLEAN = [
  '__prelude__',
  '/mobile/index.ts',
  '/mobile/src/App.tsx',
  '/core/data/verses.json',
  '/node_modules/expo/src/dev/test/index.ts',
];

test('a bundle of the app, core and libraries is clean', () => {
  expect(releaseFaults(CLEAN)).toEqual([]);
});

test.each([
  'dev/standIns/billing.ts',
  'server/src/index.ts',
  'mobile/test/nativeModules.ts',
  'core/src/lesson/test/players.ts',
  'mobile/src/App.test.tsx',
])('%s in a bundle is a fault', path => {
  expect(releaseFaults([...CLEAN, `/${path}`])).toEqual([`${path} is in the release`]);
});

test('a source map in another form does not pass unread', () => {
  expect(releaseFaults(['index.ts', '../dev/index.tsx'])).toHaveLength(1);
});
