import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOON, replay, sessionOf } from '../../test/study';
import {
  DAY,
  dayOn,
  HOUR,
  MINUTE,
  readStopwatch,
  startStopwatch,
  streakOn,
  weekAround,
  weekOf,
  wholeMinutes,
} from '.';

const TODAY = '2027-01-04';
const goalOn = (at: number, zone = 'UTC') => sessionOf({ at, seconds: 600, zone });

describe('the stopwatch', () => {
  test('pauses two minutes after the last touch', () => {
    const idle = readStopwatch(startStopwatch(0), HOUR, true);
    expect(idle).toMatchObject({ seconds: 120, endedAgo: 58 * MINUTE });
    expect(readStopwatch(idle.stopwatch, HOUR + 5000, false).seconds).toBe(5);
  });

  test('counts the same however often it is read', () => {
    const steps = fc.array(fc.tuple(fc.integer({ min: 0, max: 200_000 }), fc.boolean()));
    fc.assert(
      fc.property(steps, readings => {
        let stopwatch = startStopwatch(0);
        let [now, counted] = [0, 0];
        const touches = [0];
        for (const [wait, touched] of readings) {
          const reading = readStopwatch(stopwatch, (now += wait), touched);
          stopwatch = reading.stopwatch;
          counted += reading.seconds;
          if (touched) touches.push(now);
        }
        const active = touches.map((at, place) =>
          Math.min(2 * MINUTE, (touches[place + 1] ?? now) - at),
        );
        expect(counted).toBe(Math.floor(active.reduce((a, b) => a + b) / 1000));
      }),
      { seed: 2 },
    );
  });
});

describe('the daily goal', () => {
  test('fifteen 40-second sessions make ten minutes', () => {
    const sessions = Array.from({ length: 15 }, (_, place) =>
      sessionOf({ at: NOON + place * MINUTE, seconds: 40 }),
    );
    expect(replay(sessions.slice(1)).totalXp).toBe(0);
    expect(dayOn(replay(sessions), TODAY)).toMatchObject({ seconds: 600, xp: 30 });
  });

  test('a session is split at local midnight', () => {
    const { days } = sessionOf({
      at: Date.parse('2027-01-04T23:58:00+05:00'),
      seconds: 300,
      zone: 'Asia/Karachi',
    });
    expect(days).toMatchObject([
      { date: TODAY, seconds: 120 },
      { date: '2027-01-05', seconds: 180 },
    ]);
  });

  test('two devices earn the bonus once', () => {
    expect(replay([goalOn(NOON), goalOn(NOON)]).totalXp).toBe(30);
  });

  test('a raised goal counts from then on, and a met day stays met', () => {
    const raised = sessionOf({ at: NOON + HOUR, seconds: 600, goalMin: 30 });
    expect(replay([sessionOf({ seconds: 120 }), raised]).totalXp).toBe(0);
    expect(replay([goalOn(NOON), raised]).totalXp).toBe(30);
  });
});

describe('the streak', () => {
  test('holds through the next day and is lost after a missed one', () => {
    const { streak } = replay([4, 3, 2, 1, 0].map(ago => goalOn(NOON - ago * DAY)));
    expect([TODAY, '2027-01-05', '2027-01-06'].map(date => streakOn(streak, date))).toEqual([
      5, 5, 0,
    ]);
  });

  test('remembers the longest run', () => {
    const { streak } = replay([5, 4, 3, 0].map(ago => goalOn(NOON - ago * DAY)));
    expect(streak).toEqual({ currentStreak: 1, longestStreak: 3, lastActiveDate: TODAY });
  });

  test("crosses London's change to summer time", () => {
    const starts = ['2027-03-27T20:00Z', '2027-03-28T20:00+01:00', '2027-03-29T00:10+01:00'];
    const progress = replay(starts.map(start => goalOn(Date.parse(start), 'Europe/London')));
    expect(streakOn(progress.streak, '2027-03-29')).toBe(3);
    expect(progress.totalXp).toBe(90);
  });

  test('survives flying west into yesterday', () => {
    const { streak } = replay([
      goalOn(NOON - DAY, 'Pacific/Auckland'),
      goalOn(NOON, 'Pacific/Auckland'),
    ]);
    expect(streak.lastActiveDate).toBe('2027-01-05');
    expect(streakOn(streak, TODAY)).toBe(2);
  });
});

describe('weeks', () => {
  test('the bars run from Monday to Sunday', () => {
    const progress = replay([
      goalOn(NOON - DAY),
      goalOn(NOON),
      sessionOf({ at: NOON + 6 * DAY, seconds: 130 }),
    ]);
    expect(weekAround(progress, '2027-01-10').map(day => wholeMinutes(day.seconds))).toEqual([
      10, 0, 0, 0, 0, 0, 2,
    ]);
  });

  test('a leaderboard week starts on Monday at 00:00 UTC', () => {
    expect(weekOf(Date.parse(TODAY) - 1)).toBe('2026-12-28');
    expect(weekOf(Date.parse(TODAY))).toBe(TODAY);
  });
});
