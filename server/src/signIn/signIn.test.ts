import { DAY, HOUR, MINUTE } from '@ayah-grove/core/progress';
import { describe, expect, test } from 'vitest';
import { freshAddress, outcomeOf, tally, times } from '../../test/client';
import { everyRow } from '../../test/household';
import { sendRaw } from '../../test/requests';
import { serverForTests } from '../../test/serverForTests';

const server = await serverForTests();
const { api, clock, mail } = server;

const ask = (email: string) => api.call('requestCode', { body: { email } });
const enter = (email: string, code: string) => api.call('signIn', { body: { email, code } });

async function mailedCode(email = freshAddress()) {
  await ask(email);
  const code = mail.codeFor(email);
  return { email, code, wrong: code === '00000000' ? '11111111' : '00000000' };
}

describe('a sign-in code', () => {
  test('is mailed to the one address, and opens an account that is not yet onboarded', async () => {
    const { email, code } = await mailedCode("o'neil+quran@example.com");
    expect(mail.mails.at(-1)).toMatchObject({ to: [email], from: 'hello@example.com' });
    expect((await enter(email, code)).profile).toEqual({
      id: expect.any(String),
      email,
      displayName: '',
      level: 'beginner',
      dailyGoalMin: 10,
      leaderboardOptIn: false,
      premiumUntil: null,
    });
  });

  test('is taken as people type it, and leads back to the same account', async () => {
    const first = await server.signIn({ email: 'maryam@example.com' });
    await ask('  Maryam@Example.COM ');
    const typed = mail.codeFor(first.email).replace(/\d/g, digit => `${'٠١٢٣٤٥٦٧٨٩'[+digit]} `);
    expect((await enter('MARYAM@example.com', typed)).profile.id).toBe(first.id);
  });

  test('is refused with 400 when wrong, so the app does not take it for a sign-out', async () => {
    const { email, wrong } = await mailedCode();
    const reply = await sendRaw(server, 'signIn', { body: JSON.stringify({ email, code: wrong }) });
    expect(reply).toMatchObject({ status: 400, body: { code: 'wrong_code' } });
  });

  test('works once, however many use it together', async () => {
    const { email, code } = await mailedCode();
    expect(await tally(times(8, () => enter(email, code)))).toEqual({ ok: 1, expired_code: 7 });
  });

  test.each([
    [10 * MINUTE - 1, 'ok'],
    [10 * MINUTE, 'expired_code'],
  ])('after %i ms gives %s', async (wait, outcome) => {
    const { email, code } = await mailedCode();
    clock.now += wait;
    expect(await outcomeOf(enter(email, code))).toBe(outcome);
  });

  test('still works at the fifth try', async () => {
    const { email, code, wrong } = await mailedCode();
    await tally(times(4, () => enter(email, wrong)));
    expect(await outcomeOf(enter(email, code))).toBe('ok');
  });

  test('gets five tries even when twenty come at once', async () => {
    const { email, code, wrong } = await mailedCode();
    expect(await tally(times(20, () => enter(email, wrong)))).toEqual({
      wrong_code: 5,
      expired_code: 15,
    });
    expect(await outcomeOf(enter(email, code))).toBe('expired_code');
  });

  test('is voided by the next one, and never fits another address', async () => {
    const old = await mailedCode();
    const next = await mailedCode(old.email);
    const other = await mailedCode();
    expect(await outcomeOf(enter(old.email, old.code))).toBe('wrong_code');
    expect(await outcomeOf(enter(other.email, next.code))).toBe('wrong_code');
    expect(await outcomeOf(enter(old.email, next.code))).toBe('ok');
  });

  test('goes to an address five times an hour', async () => {
    const email = freshAddress();
    expect(await tally(times(9, () => ask(email)))).toEqual({ ok: 5, too_many_tries: 4 });
    clock.now += HOUR - 1;
    expect(await outcomeOf(ask(email))).toBe('too_many_tries');
    clock.now += 1;
    expect(await outcomeOf(ask(email))).toBe('ok');
  });

  test('is asked for and refused alike for known and unknown addresses', async () => {
    const story = async (email: string) => [
      await outcomeOf(enter(email, '12345678')),
      await ask(email),
      await outcomeOf(enter(email, (await mailedCode(email)).wrong)),
    ];
    expect(await story((await server.signIn()).email)).toEqual(await story(freshAddress()));
  });

  test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'amina'])(
    'is not sent to %j',
    async email => {
      const sent = mail.mails.length;
      await expect(ask(email)).rejects.toThrow('looks like name@example.com (body/email)');
      expect(mail.mails).toHaveLength(sent);
    },
  );
});

describe('a token', () => {
  test('is revoked at sign-out, on that device alone', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    await phone.call('signOut', {});
    expect(await outcomeOf(phone.sync())).toBe('unauthorised');
    expect(await outcomeOf(tablet.sync())).toBe('ok');
  });

  test('lasts while it is used, and expires after 180 idle days', async () => {
    const account = await server.signIn();
    const after = (days: number) => {
      clock.now += days * DAY;
      return outcomeOf(account.call('getProfile', {}));
    };
    expect([await after(179), await after(179), await after(180)]).toEqual([
      'ok',
      'ok',
      'unauthorised',
    ]);
  });
});

test("the database holds no code, token, network address or visitor's address", async () => {
  const { token } = await server.signIn();
  const { email, code } = await mailedCode();
  const stored = JSON.stringify(await everyRow(server));
  expect([token, email, code, '127.0.0.1'].filter(secret => stored.includes(secret))).toEqual([]);
});
