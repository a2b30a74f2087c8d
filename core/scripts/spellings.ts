// The spellings in which each word may be typed. All are bare letters, so ئ is ي here and ة is ه.
import { bareLetters } from '../src/quran/letters';
import { rewrite, type Rule } from '../src/quran/rewrite';
import { splitVerse } from '../src/quran/words';
import { readWord } from './readings';
import type { SourceVerse } from './sources';

/** Where ordinary spelling has several words for one of the mushaf's. */
const JOINS: Rule[] = [
  [/يا ابن ام/, 'ياابنام'], // 20:94
  [/^وان لو (?=استقاموا)/, 'وانلو '], // 72:16
  [/(?<=^| )(يا|ويا|ها) /g, '$1'],
];

/** In words whose reading fits, `letters` may also be written in each of the other ways. */
type Variant = [reading: RegExp, letters: RegExp, ...otherWays: string[]];

// prettier-ignore
const OPEN_TA_NOUNS = [
  'raḥma', 'niʿma', 'mraʾa', 'laʿna', 'kalima', 'sunna', 'baqiyya', 'ghayāba', 'qurra', 'fiṭra',
  'shajara', 'janna', 'maʿṣiya', '^ibna', '^bayyina', 'jimāla',
];

const VARIANTS: Variant[] = [
  // The source writes out these long vowels, and ordinary spelling does not.
  [/dhālik/, /ذالك/, 'ذلك'],
  [/hādh[āi]/, /هاذ/, 'هذ'],
  [/hākadhā/, /هاكذا/, 'هكذا'],
  [/hāʾulāʾ/, /هاولاء/, 'هولاء'],
  [/ulāʾik/, /اولايك/, 'اوليك'],
  [/lākin/, /لاكن/, 'لكن'],
  [/raḥmān/, /رحمان/, 'رحمن'],
  [/(^|ʾ)ilāh/, /الاه/, 'اله'],

  // Words with more than one standard spelling.
  [/samāwāt/, /سماوات/, 'سموات'],
  [/^miʾat/, /^ماي/, 'مي'],
  [/dāwūd/, /داوود/, 'داود'],
  [/^bismi$/, /با?سم/, 'باسم', 'بسم'],
  [/(^|ʾ)idhan$/, /اذا/, 'اذن'],
  [/muṣayṭir/, /مصيطر/, 'مسيطر'],
  [/^yabnaʾumma$/, /ياابن/, 'يابن'],
  [/^yā(waylat|ḥasrat|ʾasaf)ā$/, /.$/, 'ا', 'ي'],
  [/^(walayakūnan|lanasfaʿan)$/, /.$/, 'ن'],
  [/^ayyuha$/, /ايه/, 'ايها'],
  // The mushaf gives these an open ta in places; everyone else writes ta marbuta.
  [new RegExp(`(${OPEN_TA_NOUNS.join('|')})t[aiu]n?$`), /ت$/, 'ه'],

  // The seat of a hamza differs from country to country.
  [/(?<!^[wfl]a)ʾū/, /[ءوي]و(?!و|.*يو)/, 'ءو', 'وو', 'يو'],
  [/[rd]aʾū/, /ءو/, 'او'],
  [/^aʾi(?!lāh)/, /^../, 'اا', 'اي'],
  [/sawʾ[aā]t/, /سوء?ا?/, 'سوا'],
  [/ayʾas/, /ياس/, 'ييس'],
  [/shayʾ[iu]n$/, /شيء/, 'شيي', 'شي'],
  [/iʾ[aiu]?n?$/, /ي$/, 'يء'],
];

function spellingsOf(word: string, ordinary: string): string[] {
  const reading = readWord(word);
  const spellings = new Set([bareLetters(ordinary)]);
  for (const [, letters, ...otherWays] of VARIANTS.filter(([fits]) => fits.test(reading))) {
    for (const spelling of [...spellings]) {
      for (const way of otherWays) spellings.add(spelling.replace(letters, way));
    }
  }
  spellings.delete(bareLetters(word));
  return [...spellings];
}

/** For each word of a verse, the spellings accepted beside the mushaf's own. */
export function otherSpellings({ surah, ayah, text, textSimple }: SourceVerse): string[][] {
  const { words } = splitVerse(text);
  const ordinary = splitVerse(rewrite(textSimple, JOINS)).words;
  if (ordinary.length !== words.length) {
    throw new Error(`The two spellings of ${surah}:${ayah} do not line up word by word`);
  }
  return words.map((word, index) => spellingsOf(word, ordinary[index] ?? word));
}
