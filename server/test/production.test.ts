import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { right, sessionOf, wrong } from '../../core/test/study';
import { createThrowawayDatabase } from '../../dev/backend/database';
import { accountOn, freshAddress, outcomeOf, signIn, tally, times } from './client';
import { groupOf } from './groups';
import { holdWrites } from './locks';
import { launch, PATIENTLY, settingsFor, startProduction } from './production';
import { serverForTests } from './serverForTests';

const server = await serverForTests({ now: Date.now });
const settings = settingsFor(server);
const someWork = () => ({ sessions: [sessionOf({ outcomes: [right(112, 1), wrong(112, 2)] })] });
const COUNTED_ONCE = { totalXp: 10, mistakes: [{}] };

describe('it refuses to start, in one line', () => {
  async function complaint(given: Record<string, string>) {
    const { exitCode, output } = launch(given);
    expect(await exitCode).toBe(1);
    return output.stderr;
  }

  test('without its settings', async () => {
    expect(await complaint({})).toBe(
      'The server cannot start: DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; AUTH_SECRET is not set\n',
    );
  });

  test('without its database', async () => {
    const gone = await createThrowawayDatabase();
    await gone.drop();
    expect(await complaint({ ...settings, DATABASE_URL: gone.url })).toMatch(
      /^.*does not exist \(check DATABASE_URL\)\n$/,
    );
  });

  test('on a port that is taken', async () => {
    expect(await complaint({ ...settings, PORT: new URL(server.url).port })).toMatch(
      /^.*already in use.*PORT\)\n$/,
    );
  });
});

test('it migrates an empty database, signs a user in over SMTP and takes no receipt', async () => {
  const empty = await createThrowawayDatabase();
  onTestFinished(empty.drop);
  const { api, url } = await startProduction({ ...settings, DATABASE_URL: empty.url });
  const account = await signIn(api, server.mail, { name: 'Amina' });
  expect((await account.sync(someWork())).changes).toMatchObject(COUNTED_ONCE);
  expect(await outcomeOf(account.call('redeemReceipt', { body: { receipt: 'any' } }))).toBe(
    'invalid_receipt',
  );
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

describe('in the middle of a sync', () => {
  async function syncHalfway() {
    const production = await startProduction(settings);
    const account = await server.enrol();
    const work = someWork();
    const hold = await holdWrites(server, 'scores');
    const outcome = outcomeOf(accountOn(production.api, account).sync(work));
    await hold.caught();
    return { ...production, hold, outcome, resend: () => account.sync(work) };
  }

  test('being killed loses and doubles nothing', async () => {
    const { child, hold, outcome, resend } = await syncHalfway();
    child.kill('SIGKILL');
    expect(await outcome).toBe('offline');
    await hold.release();
    expect(await resend()).toMatchObject({
      results: [{ status: 'accepted' }],
      changes: COUNTED_ONCE,
    });
  });

  test.each(['SIGTERM', 'SIGINT'])('%s lets it finish, then exits cleanly', async signal => {
    const { child, exitCode, output, hold, outcome, resend } = await syncHalfway();
    child.kill(signal);
    await vi.waitFor(() => expect(output.stdout).toContain('shutting down'), PATIENTLY);
    await hold.release();
    expect(await outcome).toBe('ok');
    expect(await exitCode).toBe(0);
    expect(await resend()).toMatchObject({
      results: [{ status: 'duplicate' }],
      changes: COUNTED_ONCE,
    });
  });
});

test('two processes on one database keep every rule', async () => {
  const apis = (await Promise.all(times(2, () => startProduction(settings)))).map(({ api }) => api);
  const onBoth = (count: number, call) => tally(times(count, turn => call(apis[turn % 2], turn)));
  const [amina, bilal] = [await server.enrol(), await server.enrol()];
  const asAmina = (count: number, name, request) =>
    onBoth(count, api => api.call(name, request, amina.token));

  const email = freshAddress();
  await apis[0].call('requestCode', { body: { email } });
  const body = { email, code: server.mail.codeFor(email) };
  expect(await outcomeOf(apis[1].call('signIn', { body }))).toBe('ok');
  expect(await outcomeOf(apis[0].call('signIn', { body }))).toBe('expired_code');
  expect(await onBoth(10, api => api.call('requestCode', { body }))).toEqual({
    ok: 4,
    too_many_tries: 6,
  });
  expect(await onBoth(12, api => api.call('signIn', { body }))).toEqual({
    wrong_code: 5,
    expired_code: 7,
  });

  const work = someWork();
  expect(await onBoth(6, api => accountOn(api, amina).sync(work))).toEqual({ ok: 6 });
  expect((await amina.sync()).changes).toMatchObject(COUNTED_ONCE);

  const group = await groupOf(amina, bilal);
  const crowd = await Promise.all(times(55, () => server.enrol()));
  expect(
    await onBoth(55, (api, turn) => api.call('joinGroup', group.invite, crowd[turn].token)),
  ).toEqual({ ok: 48, group_full: 7 });
  expect(await asAmina(6, 'sendNudge', group.at(bilal))).toEqual({ ok: 1, already_nudged: 5 });
  expect(await asAmina(12, 'createGroup', { body: { name: 'Halaqa' } })).toEqual({
    ok: 9,
    too_many_groups: 3,
  });
  expect(await asAmina(16, 'joinGroup', { body: { code: '22222222' } })).toEqual({
    invite_not_found: 10,
    too_many_tries: 6,
  });

  await apis[0].call('signOut', {}, amina.token);
  expect(await asAmina(2, 'getProfile', {})).toEqual({ unauthorised: 2 });
});
