import type { RequestOf } from '@ayah-grove/core/contract';
import { applyChanges, applyWork, DAY, NO_PROGRESS } from '@ayah-grove/core/progress';
import { expect } from 'vitest';
import { outcomeOf, times } from '../../server/test/client';
import type { Account } from '../accounts/account';
import { addHistory, pastLesson } from '../accounts/history';
import { randomId } from '../standIns/random';
import { NOON, type Cases } from './stage';

const upload = (account: Account, body: Partial<RequestOf<'sync'>['body']>) =>
  account.call('sync', {
    body: { timezone: 'UTC', cursor: 0, sessions: [], marks: [], plans: [], ...body },
  });

export const studyCases: Cases = {
  async 'a session counts once, however often it is sent'({ person }) {
    const amina = await person('Amina');
    const session = pastLesson(amina, { surah: 112, minutes: 10 });
    const first = await upload(amina, { sessions: [session, session] });
    const again = await upload(amina, { sessions: [session] });
    expect([...first.results, ...again.results].map(result => result.status)).toEqual([
      'accepted',
      'duplicate',
      'duplicate',
    ]);
    // Twelve right answers, the lesson's bonus and the goal's.
    expect(again.changes.totalXp).toBe(120 + 20 + 30);
  },

  async 'a bad session is rejected with its cause, and the rest count'({ person }) {
    const amina = await person('Amina');
    const [good, bad] = [pastLesson(amina), pastLesson(amina)];
    bad.answers[0]!.ayah = 5;
    const { results, changes } = await upload(amina, { sessions: [bad, null, good] });
    expect(results).toEqual([
      { id: bad.id, status: 'rejected', reason: 'Verse 112:5 does not exist' },
      { id: '', status: 'rejected', reason: expect.any(String) },
      { id: good.id, status: 'accepted' },
    ]);
    expect(changes.totalXp).toBe(140);
  },

  async 'changes since a cursor add up to a clean replay, in any order'({ person }) {
    const amina = await person('Amina');
    const scope = { type: 'juz', number: 30 } as const;
    const work = {
      sessions: [
        pastLesson(amina, { surah: 112, minutes: 6 }),
        pastLesson(amina, { surah: 112, daysAgo: 1, minutes: 10, misses: { 2: 5 } }),
        pastLesson(amina, { surah: 113, daysAgo: 0.1, minutes: 5, misses: { 1: 1 } }),
      ],
      marks: [{ id: randomId(), scopes: [scope], known: true, markedAt: NOON - 2 * DAY }],
      plans: [{ scope, openedAt: NOON - DAY }],
    };
    let [progress, cursor] = [NO_PROGRESS, 0];
    for (const part of [...work.sessions.map(session => ({ sessions: [session] })), work]) {
      const reply = await upload(amina, { ...part, cursor });
      expect(reply.whole).toBe(cursor === 0);
      [progress, cursor] = [applyChanges(progress, reply.changes), reply.cursor];
    }
    expect(progress).toEqual(applyWork(NO_PROGRESS, work));
    expect(await amina.sync()).toEqual(progress);
    const nothing = { verses: [], days: [], mistakes: [], marks: [], plans: [] };
    expect((await upload(amina, { cursor })).changes).toMatchObject(nothing);
    expect((await upload(amina, { cursor: cursor + 100 })).whole).toBe(true);
  },

  async 'a session from the future is dated to its receipt'({ person }) {
    const { days } = await addHistory(await person('Amina'), { daysAgo: -400, minutes: 3 });
    expect(days).toMatchObject([{ date: '2027-03-10', seconds: 180 }]);
  },

  async "a verse's mistakes come in pages, beyond a week only with premium"({ person, clock }) {
    const amina = await person('Amina');
    await addHistory(amina, ...times(12, daysAgo => ({ daysAgo, misses: { 2: 5 } })));
    // The 7-day limit is inclusive, and the last mistake at daysAgo 7 lies exactly on it.
    clock.now += 1;
    const page = (before?: number, ayah = 2) =>
      amina.call('listMistakes', { params: { surah: 112, ayah }, query: { before } });
    expect((await page()).mistakes).toHaveLength(7 * 5);

    await amina.buyPremium();
    const first = await page();
    const second = await page(first.mistakes.at(-1)!.createdAt);
    expect([first.mistakes.length, first.more, second.more]).toEqual([50, true, false]);
    expect([...first.mistakes, ...second.mistakes]).toEqual((await amina.sync()).mistakes);
    expect(await outcomeOf(page(undefined, 5))).toBe('invalid_request');
  },
};
