import { refusal } from '@ayah-grove/core/contract';
import { ENDPOINTS, REFUSALS } from '@ayah-grove/core/endpoints';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markOf, right, sessionOf, wrong } from '../../../core/test/study';
import { groupOf } from '../../test/groups';
import { verifier } from '../../test/receipts';
import { ROUTE_NAMES, sendRaw } from '../../test/requests';
import { serverForTests } from '../../test/serverForTests';
import { NOON } from '../../test/testServer';

const server = await serverForTests({ verifier });

/** Values that pass for their type in JavaScript and then trouble PostgreSQL or `Date`. */
const AWKWARD = [
  ...[null, true, [], {}, [[]], undefined],
  ...[-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308, Date.UTC(9999, 0)],
  ...['', 'a\u0000bc', 'abc\ud800', "'; --", '__proto__', 'x'.repeat(300)],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '00000000-0000-0000-0000-000000000000'],
];

const SOUND_BODIES = {
  requestCode: () => ({ email: 'amina@example.com' }),
  signIn: () => ({ email: 'amina@example.com', code: '12345678', timezone: 'UTC' }),
  updateProfile: () => ({
    displayName: 'Amina',
    level: 'beginner',
    dailyGoalMin: 10,
    leaderboardOptIn: true,
  }),
  sync: () => ({
    timezone: 'UTC',
    cursor: 1,
    sessions: [sessionOf({ seconds: 5, outcomes: [wrong(112, 1), right(112, 2)] })],
    marks: [markOf([{ type: 'juz', number: 1 }])],
    plans: [{ scope: { type: 'surah', number: 1 }, openedAt: NOON }],
  }),
  createGroup: () => ({ name: 'Family Circle' }),
  renameGroup: () => ({ name: 'Family Circle' }),
  previewInvite: () => ({ code: '22222222' }),
  joinGroup: () => ({ code: '22222222' }),
  redeemReceipt: () => ({ receipt: 'forged' }),
};

const pathsIn = (value: unknown): string[][] => [
  [],
  ...Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) =>
    pathsIn(inner).map(path => [key, ...path]),
  ),
];

function withValueAt(whole, [key, ...rest]: string[], value: unknown) {
  if (key === undefined) return value;
  whole[key] = withValueAt(whole[key], rest, value);
  return whole;
}

/** A new caller in a new group, so that no earlier request's refusal or limit hides a fault. */
async function send(name, { params = {}, query = '', body }) {
  const owner = await server.enrol();
  const groupId = ENDPOINTS[name].url.includes(':groupId') ? (await groupOf(owner)).id : undefined;
  const sound = { groupId, userId: owner.id, messageId: owner.id, period: 'weekly' };
  const reply = await sendRaw(server, name, {
    token: owner.token,
    params: { ...sound, ...params },
    query,
    body,
  });
  expect(reply.status, body).toBeLessThan(500);
  if (reply.status !== 200) expect(REFUSALS[refusal.parse(reply.body).code]).toBe(reply.status);
}

test.each(Object.keys(SOUND_BODIES))(
  '%s never answers 500 to a sound body with one value spoilt',
  async name => {
    const paths = pathsIn(SOUND_BODIES[name]());
    const anyValue = fc.oneof(
      { arbitrary: fc.constantFrom(...AWKWARD), weight: 5 },
      fc.jsonValue(),
    );
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.constantFrom(...paths)), fc.noBias(anyValue), (path, value) =>
        send(name, { body: JSON.stringify(withValueAt(SOUND_BODIES[name](), path, value)) }),
      ),
      { seed: 7, numRuns: 12 * paths.length },
    );
  },
);

test.each(ROUTE_NAMES)('%s never answers 500 to noise', async name => {
  const anyText = fc.oneof(
    fc.constantFrom(...AWKWARD).map(value => String(value).toWellFormed()),
    fc.string({ unit: 'binary' }),
  );
  const anyKey = fc.constantFrom('groupId', 'userId', 'messageId', 'period', 'surah', 'ayah');
  const anyRequest = fc.record({
    params: fc.dictionary(anyKey, anyText),
    query: anyText.map(text => `?before=${encodeURIComponent(text)}`),
    body: fc.oneof(fc.json(), anyText, fc.constant(undefined)),
  });
  await fc.assert(
    fc.asyncProperty(anyRequest, request => send(name, request)),
    { seed: 7, numRuns: 20 },
  );
});
