import { expect, test } from 'vitest';
import { ALL_VERSES, verseAt } from './test/verses';

test.each([
  ['the article', '1:2', 'al-ḥamdu'],
  ['a sun letter', '1:3', 'ar-raḥmāni'],
  ['the article after a prefix', '91:1', 'wash-shamsi'],
  ['the article without its alef', '2:2', 'lil-muttaqīna'],
  ['the article with one lam for two', '92:1', 'wal-layli'],
  ['a verb that only looks as if it had one', '3:155', 'iltaqā'],
  ["Allah's unwritten long vowel", '112:2', 'allāhu'],
  ['a word that only looks like it', '77:31', 'al-lahabi'],
  ['a dagger alef', '1:4', 'māliki'],
  ['its absence', '114:2', 'maliki'],
  ['a waw read as alef', '2:3', 'aṣ-ṣalāta'],
  ['a silent waw', '2:5', 'ulāʾika'],
  ['a silent alef inside a word', '18:23', 'lishayʾin'],
  ['a small waw', '2:251', 'dāwūdu'],
  ['a small ya', '106:2', 'īlāfihim'],
  ['a small nun', '21:88', 'nunjī'],
  ['a small sin', '2:245', 'wayabsuṭu'],
  ['a joining alef read i', '1:6', 'ihdinā'],
  ['a joining alef read u', '2:21', 'uʿbudū'],
  ['one read i in spite of the u', '38:6', 'imshū'],
  ['one before a hamza', '10:79', 'ītūnī'],
  ['an opening shadda', '112:4', 'lahū'],
  ['a t and an h', '98:4', 'jāʾat-humu'],
  ['letters read by name', '2:1', 'alif lām mīm'],
  ['a whole verse of them', '42:2', 'ʿayn sīn qāf'],
])('a word alone: %s (%s)', (_, key, reading) => {
  expect(verseAt(key).readings).toContain(reading);
});

test('the basmala reads as it is recited', () => {
  expect(verseAt('1:1').transliteration).toBe('bismi llāhi r-raḥmāni r-raḥīm');
});

test.each([
  ['a long vowel shortens before a joining alef', '1:6', 'ihdina ṣ-ṣirāṭa l-mustaqīm'],
  ['tanwin takes an i before one', '53:50', 'ʿādani l-ūlā'],
  ['n merges into l', '112:4', 'walam yakul lahū kufuwan aḥad'],
  ['n merges into y', '99:7', 'famay yaʿmal'],
  ['n turns to m before b', '96:15', 'lanasfaʿam bin-nāṣiyah'],
  ['also inside a word', '104:4', 'layumbadhanna'],
  ['b merges into m', '11:42', 'rkam maʿanā'],
  ['d merges into t', '109:4', 'walā ana ʿābidum mā ʿabattum'],
  ['a breathless pause keeps letters apart', '75:27', 'man rāq'],
  ['a letter name merges with nothing', '68:1', 'nūn wal-qalami'],
  ['a compulsory stop is made', '6:36', 'yasmaʿūn, wal-mawtā'],
  ['ta marbuta stops as h', '101:1', 'al-qāriʿah'],
  ['an stops as ā', '110:3', 'tawwābā'],
  ['the pronoun loses its long vowel', '99:8', 'sharray yarah'],
  ['a doubled letter stays doubled', '111:1', 'lahabiw watabb'],
  ['iya stops as ī', '20:88', 'fanasī'],
])('a verse as recited: %s (%s)', (_, key, words) => {
  expect(` ${verseAt(key).transliteration} `).toContain(` ${words} `);
});

test('every word has a reading, and no working symbol is left in any', () => {
  const faulty = ALL_VERSES.filter(
    ({ words, readings, transliteration }) =>
      readings.length !== words.length ||
      ![...readings, transliteration].every(line => /^(?!ʾ)[a-zāīūēḥṣḍṭẓʿʾ ,-]+$/.test(line)) ||
      /[aiuāīū]{2}/.test(transliteration),
  );
  expect(faulty).toEqual([]);
});
