import { DAY, MINUTE } from '@ayah-grove/core/progress';
import { expect, test } from 'vitest';
import { everyRow, fillEveryTable } from '../test/household';
import { verifier } from '../test/receipts';
import { serverForTests } from '../test/serverForTests';
import { NOON } from '../test/testServer';
import { sweep } from './sweep';

const server = await serverForTests({ verifier });

test('the sweep clears what has run out, and nothing else', async () => {
  await fillEveryTable(server);
  const before = await everyRow(server);
  await sweep(server.database, NOON + 9 * MINUTE);
  expect(await everyRow(server)).toEqual(before);

  await sweep(server.database, NOON + 180 * DAY);
  const users = expect.arrayContaining(before.users.map(user => ({ ...user, is_premium: false })));
  expect(await everyRow(server)).toEqual({
    ...before,
    users,
    sign_in_codes: [],
    tries: [],
    tokens: [],
  });
});
