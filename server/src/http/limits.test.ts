import { expect, test } from 'vitest';
import { freshAddress, tally, times } from '../../test/client';
import { sendRaw } from '../../test/requests';
import { serverForTests } from '../../test/serverForTests';

const limits = { requestsPerMinute: 10, codesPerNetwork: 2 };
const direct = await serverForTests({}, { limits });
const proxied = await serverForTests({}, { limits, trustProxy: ['loopback'] });
const usual = await serverForTests({}, { limits: {} });

async function codeStatuses(server, forwardedFor: string[]) {
  const statuses = [];
  for (const address of forwardedFor) {
    const body = JSON.stringify({ email: freshAddress() });
    const headers = { 'x-forwarded-for': address };
    statuses.push((await sendRaw(server, 'requestCode', { body, headers })).status);
  }
  return statuses;
}

test('each user behind one address has an allowance of their own', async () => {
  for (const account of [await direct.enrol(), await direct.enrol()]) {
    const calls = [
      ...times(6, () => account.sync()),
      ...times(6, () => account.call('listGroups', {})),
    ];
    expect(await tally(calls)).toEqual({ ok: 10, too_many_tries: 2 });
    expect((await sendRaw(direct, 'getProfile', account)).headers).toHaveProperty('retry-after');
  }
});

test('made-up tokens share the allowance of their address, and lock no user out', async () => {
  const headers = { 'x-forwarded-for': '192.0.2.99' };
  const replies = await Promise.all(
    times(12, turn => sendRaw(proxied, 'getProfile', { token: `guess${turn}`, headers })),
  );
  expect(replies.filter(reply => reply.status === 429)).toHaveLength(2);
  const { token } = await proxied.enrol();
  expect((await sendRaw(proxied, 'getProfile', { token, headers })).status).toBe(200);
});

test('a forwarded address counts only from a trusted proxy', async () => {
  const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.1', '192.0.2.1'];
  expect(await codeStatuses(direct, addresses)).toEqual([200, 200, 429, 429]);
  expect(await codeStatuses(proxied, addresses)).toEqual([200, 200, 200, 429]);
});

test('an IPv6 network counts as one address', async () => {
  expect(
    await codeStatuses(
      proxied,
      times(3, host => `2001:db8::${host + 1}`),
    ),
  ).toEqual([200, 200, 429]);
});

test('the usual limits let a family sign in, and a phone upload a hundred batches', async () => {
  const family = await Promise.all(times(12, () => usual.signIn()));
  expect(await tally(times(100, () => family[0].sync({ cursor: 1 })))).toEqual({ ok: 100 });
});
