import { describe, expect, it } from 'vitest';
import { lessonAt, lessonMinutes, lessonsOf, revisionSeconds, versesOf } from '.';
import { endsRuku, JUZ_COUNT, juzOf, VERSE_COUNT, verseId } from '../quran/structure';
import { indexesOf } from './spans';
import { ALL_LESSONS } from './test/guessers';

describe('cutting lessons', () => {
  it('holds every verse once, in order, 3 to 7 at a time and inside one juz', () => {
    const verses = ALL_LESSONS.map(versesOf);
    expect(verses.flat().map(verseId)).toEqual(indexesOf({ from: 0, to: VERSE_COUNT - 1 }));
    expect(verses.filter(({ length }) => length < 3 || length > 7)).toEqual([]);
    expect(verses.filter(refs => new Set(refs.map(juzOf)).size > 1)).toEqual([]);
  });

  it('gives juz plans the same lessons as surah plans', () => {
    const byJuz = indexesOf({ from: 1, to: JUZ_COUNT })
      .flatMap(number => lessonsOf({ type: 'juz', number }))
      .sort((a, b) => a.surah - b.surah || a.from - b.from);
    expect(byJuz).toEqual(ALL_LESSONS);
  });

  it('runs the last juz from An-Nas backwards, each surah from its start', () => {
    const lessons = lessonsOf({ type: 'juz', number: 30 });
    expect(lessons.slice(0, 3).map(({ surah }) => surah)).toEqual([114, 113, 112]);
    const naba = lessonsOf({ type: 'surah', number: 78 });
    expect(lessons.slice(-naba.length)).toEqual(naba);
  });

  it('ends a lesson at nearly every ruku', () => {
    const rukus = ALL_LESSONS.flatMap(versesOf).filter(endsRuku);
    const kept = rukus.filter(ref => lessonAt(ref).to === ref.ayah);
    expect(kept.length / rukus.length).toBeGreaterThan(0.95);
  });

  it('keeps the first surahs a beginner meets whole', () => {
    const counts = [1, 112, 113, 114].map(number => lessonsOf({ type: 'surah', number }).length);
    expect(counts).toEqual([1, 1, 1, 1]);
  });

  it('names a verse or scope that does not exist', () => {
    expect(() => lessonAt({ surah: 1, ayah: 8 })).toThrow('There is no verse 1:8');
    expect(() => lessonsOf({ type: 'juz', number: 31 })).toThrow('There is no juz 31');
  });
});

describe('estimates', () => {
  it('gives more minutes to a beginner and to a longer lesson', () => {
    const short = lessonAt({ surah: 112, ayah: 1 });
    const long = lessonAt({ surah: 2, ayah: 282 });
    expect(lessonMinutes(short, 'beginner')).toBeGreaterThan(lessonMinutes(short, 'maintaining'));
    expect(lessonMinutes(long, 'maintaining')).toBeGreaterThan(lessonMinutes(short, 'beginner'));
  });

  it('gives more seconds to a verse that is asked more often', () => {
    const seconds = (asks: number) => revisionSeconds({ surah: 1, ayah: 2, asks, missedWords: [] });
    expect(seconds(3)).toBeGreaterThan(2 * seconds(1));
  });
});
