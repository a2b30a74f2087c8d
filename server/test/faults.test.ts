import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { right, sessionOf, wrong } from '../../core/test/study';
import { startMailCatcher } from '../../dev/backend/mailCatcher';
import { buildServer, closeDatabase, openDatabase, smtpMailer } from '../src';
import { freshAddress, outcomeOf, tally, times } from './client';
import { holdWrites } from './locks';
import { PATIENTLY } from './production';
import { sendRaw } from './requests';
import { serverForTests } from './serverForTests';
import { SECRET, SENDER } from './testServer';

const logged: string[] = [];
let brokenSmtp: string | undefined;
const mailer = {
  send: mail => smtpMailer({ url: brokenSmtp ?? server.mail.url, from: SENDER }).send(mail),
};
const server = await serverForTests(
  { mailer },
  { log: { level: 'debug', stream: { write: line => logged.push(line) } } },
);

const ask = (email: string) => server.api.call('requestCode', { body: { email } });
const study = () => sessionOf({ outcomes: [right(112, 1), wrong(112, 2)] });

function mailThrough(port: number) {
  brokenSmtp = `smtp://127.0.0.1:${port}`;
  onTestFinished(() => void (brokenSmtp = undefined));
}

async function portOf(listener) {
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return listener.address().port;
}

describe('SMTP', () => {
  test('being down costs an address neither its tries nor the code it has', async () => {
    const email = freshAddress();
    await ask(email);
    const gone = await startMailCatcher();
    await gone.close();
    mailThrough(gone.port);
    for (let turn = 0; turn < 6; turn++)
      expect(await outcomeOf(ask(email))).toBe('mail_unavailable');

    await server.api.call('signIn', { body: { email, code: server.mail.codeFor(email) } });
    brokenSmtp = undefined;
    expect(await tally(times(5, () => ask(email)))).toEqual({ ok: 4, too_many_tries: 1 });
  });

  test('that never answers is given up on while the app is still waiting', async () => {
    mailThrough(await portOf(createServer().listen(0, '127.0.0.1')));
    expect(await outcomeOf(ask(freshAddress()))).toBe('mail_unavailable');
  });

  test('that refuses an address is logged without the address', async () => {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _, done) => done(new Error(`No mailbox <${address}> here`)),
    });
    mailThrough(await portOf(smtp.listen(0, '127.0.0.1')));
    expect(await outcomeOf(ask('zaynab@example.com'))).toBe('mail_unavailable');
    expect(logged.join()).toContain('No mailbox [private] here');
    expect(logged.join()).not.toContain('zaynab');
  });
});

describe('the database', () => {
  test('dropping a connection in the middle of a sync loses and doubles nothing', async () => {
    const account = await server.enrol();
    const work = { sessions: [study()] };
    const hold = await holdWrites(server, 'scores');
    const interrupted = outcomeOf(account.sync(work));
    await server.rows('select pg_terminate_backend($1)', await hold.caught());
    expect(await interrupted).toBe('server_fault');
    await hold.release();
    expect(await account.sync(work)).toMatchObject({
      results: [{ status: 'accepted' }],
      changes: { totalXp: 10, mistakes: [{}] },
    });
  });

  test('dropping every connection again and again leaks none, and retries count once', async () => {
    const bystander = openDatabase(server.databaseUrl, 1);
    onTestFinished(() => closeDatabase(bystander));
    const accounts = await Promise.all(times(6, () => server.enrol()));
    const retried = (account, work = {}) => vi.waitFor(() => account.sync(work), PATIENTLY);
    for (let round = 0; round < 12; round++) {
      const syncs = accounts.map(account => retried(account, { sessions: [study()] }));
      if (round % 2) await Promise.race(syncs);
      await bystander.execute(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
      await Promise.all(syncs);
    }
    for (const account of accounts) {
      expect((await retried(account)).changes).toMatchObject({
        totalXp: 120,
        mistakes: { length: 12 },
      });
    }
    const pool = server.database.$client;
    expect(pool.idleCount).toBe(pool.totalCount);
  });

  test('being out of reach fails the health check, and signs nobody out', async () => {
    const database = openDatabase(server.databaseUrl);
    const app = await buildServer({ database, mailer, now: Date.now, secret: SECRET });
    onTestFinished(() => app.close());
    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
    await closeDatabase(database);
    expect((await app.inject('/health')).statusCode).toBe(503);
    expect((await sendRaw({ ...server, app }, 'getProfile', await server.enrol())).status).toBe(
      500,
    );
  });

  test('failing a query shows no SQL to the caller, and no parameter to the log', async () => {
    const email = 'khadijah@example.com';
    await ask(email);
    await server.rows('alter table users add constraint broken check (false) not valid');
    onTestFinished(() => server.rows('alter table users drop constraint broken'));
    const body = JSON.stringify({ email, code: server.mail.codeFor(email) });
    expect((await sendRaw(server, 'signIn', { body })).body).toEqual({
      code: 'server_fault',
      message: 'The server failed. Try again',
    });
    expect(logged.join()).toContain('violates check constraint');
    expect(logged.join()).not.toMatch(/khadijah|insert into/);
  });
});

test('the log is JSON that names routes, and no code, token, address or id', async () => {
  logged.length = 0;
  const account = await server.signIn({ name: 'Amina' });
  const group = await account.call('createGroup', { body: { name: 'Family Circle' } });
  await account.call('getGroup', { params: { groupId: group.id } });
  await server.app.inject(`/nowhere?token=${account.token}`);
  await server.app.inject(`/groups/%zz${account.token}`);

  const lines = logged.map(line => JSON.parse(line));
  expect(lines.map(line => line.req)).toContainEqual({ method: 'GET', route: '/groups/:groupId' });
  const secrets = [
    account.token,
    account.email,
    server.mail.codeFor(account.email),
    group.id,
    '127.0.0.1',
  ];
  expect(secrets.filter(secret => logged.join().includes(secret))).toEqual([]);
});
