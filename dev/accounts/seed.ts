import { lessonMinutes, lessonsOf, revisionSeconds } from '@ayah-grove/core/lesson';
import {
  addDays,
  applyWork,
  dayOn,
  HOUR,
  isLessonFinished,
  isPremium,
  lessonsLeft,
  localDate,
  MINUTE,
  timedRevision,
  type LocalDate,
  type Progress,
  type Session,
} from '@ayah-grove/core/progress';
import { seeded } from '../../core/src/lesson/random';
import { randomId } from '../standIns/random';
import type { Account } from './account';
import { FAMILY, FAMILY_GROUP, type DemoPerson } from './family';
import { midnightOf, play, type Material } from './play';

const MORNING = 6 * HOUR;
const LONGEST_SITTING = HOUR;

/** One morning: revision first, then new lessons until the goal is met. */
function sitting(account: Account, person: DemoPerson, before: Progress, start: number): Session[] {
  const { level, dailyGoalMin } = account.profile;
  const date = localDate(start, account.timezone);
  const seed = before.days.length;
  const random = seeded(seed, person.days);
  const sessions: Session[] = [];
  let progress = before;

  function study(material: Material, seconds: number): void {
    const startedAt = (sessions.at(-1)?.endedAt ?? start) + MINUTE;
    const slips = (): boolean => random() < person.slipRate;
    sessions.push(play(account, material, { startedAt, seconds, seed, slips }));
    progress = applyWork(before, { sessions });
  }

  const minutes = person.plan ? Math.floor(dailyGoalMin / 2) : dailyGoalMin;
  const targets = timedRevision(progress, start, minutes, revisionSeconds);
  if (targets.length > 0) {
    study({ kind: 'revision', targets }, Math.round(minutes * 60 * (1 + random() / 2)));
  }
  for (const lesson of person.plan ? lessonsOf(person.plan) : []) {
    if (dayOn(progress, date).metAt !== null || lessonsLeft(progress, date, false) === 0) break;
    if (isLessonFinished(progress, lesson)) continue;
    study({ kind: 'lesson', lesson }, lessonMinutes(lesson, level) * 60);
  }
  return sessions;
}

/** Plays the days since the person last studied, so a date that holds any work gets no more. */
async function catchUp(account: Account, person: DemoPerson): Promise<void> {
  const { backend, profile, timezone } = account;
  const now = backend.now();
  const today = localDate(now, timezone);
  const startOn = (date: LocalDate): number =>
    Math.min(midnightOf(date, timezone) + MORNING, now - LONGEST_SITTING);
  const first = addDays(today, -person.days);
  const last = person.earlyRiser ? localDate(now - LONGEST_SITTING, timezone) : addDays(today, -1);

  if (person.premium && !isPremium(profile.premiumUntil, now)) await account.buyPremium();
  let progress = await account.sync();
  if (progress.marks.length + progress.plans.length === 0) {
    const { known: scopes, plan: scope } = person;
    progress = await account.sync({
      marks: scopes && [{ id: randomId(), scopes, known: true, markedAt: startOn(first) }],
      plans: scope && [{ scope, openedAt: startOn(first) }],
    });
  }

  const studiedTo = progress.days.at(-1)?.date ?? '';
  const played: Session[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    if (date <= studiedTo) continue;
    const sessions = sitting(account, person, progress, startOn(date));
    progress = applyWork(progress, { sessions });
    played.push(...sessions);
  }
  await account.sync({ sessions: played });
}

/** Makes the demo family and their group, or brings them up to today. */
export async function seedFamily(signIn: (person: DemoPerson) => Promise<Account>): Promise<void> {
  let code: string | undefined;
  for (const person of FAMILY) {
    const account = await signIn(person);
    await catchUp(account, person);
    if (code !== undefined) await account.call('joinGroup', { body: { code } });
    else if (person === FAMILY[0] && (await account.call('listGroups', {})).groups.length === 0) {
      code = (await account.call('createGroup', { body: { name: FAMILY_GROUP } })).inviteCode;
    }
    await account.call('signOut', {});
  }
}
