import { latinDigits } from '../contract/input';
import { bareLetters } from './letters';
import { FIT, formsOf, meaningFit, nameFit, type NameForm } from './nameMatch';
import {
  JUZ_COUNT,
  juzOf,
  refOf,
  scopeSpan,
  SURAH_COUNT,
  verseExists,
  type VerseRef,
} from './structure';
import { getSurah } from './surahs';

/** Other names in wide use, and openings or verses by which a surah is asked for. */
const OTHER_SURAH_NAMES: Record<number, string[]> = {
  1: ['Al-Hamd', 'الحمد'],
  2: ['Ayat al-Kursi', 'Al-Kursi', 'آية الكرسي'],
  3: ['Al-Imran'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  20: ['طاها'],
  36: ['ياسين'],
  38: ['صاد'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah', 'حم السجدة'],
  50: ['قاف'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  83: ['At-Tatfif', 'التطفيف'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح', 'ألم نشرح'],
  96: ['Iqra', 'اقرأ'],
  99: ['Az-Zilzal', 'الزلزال'],
  111: ['Al-Lahab', 'Tabbat', 'اللهب', 'تبت'],
  112: ['At-Tawhid', 'التوحيد'],
};

const JUZ_NAMES: Record<number, string[]> = {
  1: ['Alif Lam Mim', 'الم'],
  28: ["Qad Sami'a", 'قد سمع'],
  29: ['Tabarak', 'تبارك'],
  30: ['Amma', 'عم'],
};

// What people write before a name or number, in English, Arabic, Urdu and French.
const SURAH_WORD =
  /^(s(u|oo|ou)r[ae][ht]?(e|ul?)?(-e)?|sur?$|chapter|سور[ةهۃہت])(?![a-z\u0621-\u064A])/;
const JUZ_WORD = /^(ju[zs]+u?|(si)?parah?|part|(ال)?جزء?|پار[هہ])(?![a-z\u0621-\u064A])/;

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);

const surahForms: NameForm[][] = [];

/** How well each surah fits a name or meaning. */
function surahFits(query: string): number[] {
  const asked = formsOf(query);
  return upTo(SURAH_COUNT).map(number => {
    const { name, arabicName, meaning } = getSurah(number);
    const forms = (surahForms[number] ??= [
      name,
      arabicName,
      ...(OTHER_SURAH_NAMES[number] ?? []),
    ].flatMap(formsOf));
    return Math.max(nameFit(asked, forms), meaningFit(query, meaning));
  });
}

/** A juz fits by its own name, or as well as any surah that it holds. */
function juzFits(query: string): number[] {
  const fits = surahFits(query);
  return upTo(JUZ_COUNT).map(number => {
    const { first, last } = scopeSpan({ type: 'juz', number });
    const own = nameFit(formsOf(query), (JUZ_NAMES[number] ?? []).flatMap(formsOf));
    return Math.max(own, ...fits.slice(refOf(first).surah - 1, refOf(last).surah));
  });
}

/** The numbers that fit, best first. Guesses are offered only when nothing plainly fits. */
function ranked(fits: number[]): number[] {
  const least = fits.some(fit => fit >= FIT.part) ? FIT.part : FIT.sameConsonants;
  return fits
    .map((fit, index) => ({ fit, number: index + 1 }))
    .filter(({ fit }) => fit >= least)
    .sort((a, b) => b.fit - a.fit || a.number - b.number)
    .map(({ number }) => number);
}

const withoutTitle = (query: string): string =>
  latinDigits(query)
    .toLowerCase()
    .replace(/[\u064B-\u0652\u200B-\u200F]/g, '')
    .trim()
    .replace(SURAH_WORD, '')
    .replace(JUZ_WORD, '');

/** The verse that a query such as 2:255 names. */
function verseIn(query: string): VerseRef | undefined {
  const [surah = 0, ayah = 0] = latinDigits(query).match(/\d+/g)?.map(Number) ?? [];
  return verseExists(surah, ayah) ? { surah, ayah } : undefined;
}

function search(query: string, count: number, fitsOf: (name: string) => number[]): number[] {
  const name = withoutTitle(query);
  const letters = bareLetters(name).replace(/^0+/, '');
  // Nothing finds all, and 11 finds 11 and then 110 to 114.
  if (/^\d*$/.test(letters)) return upTo(count).filter(number => `${number}`.startsWith(letters));
  return ranked(fitsOf(name));
}

/** Surah numbers, best first, for a name in Latin or Arabic letters, a meaning or a number. */
export function searchSurahs(query: string): number[] {
  const verse = verseIn(query);
  return verse ? [verse.surah] : search(query, SURAH_COUNT, surahFits);
}

/** Juz numbers, best first, for a number, a juz's name, or a surah or verse inside it. */
export function searchJuz(query: string): number[] {
  const verse = verseIn(query);
  return verse ? [juzOf(verse)] : search(query, JUZ_COUNT, juzFits);
}
