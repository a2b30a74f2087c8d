// Wrong options and decoys. Nothing but knowing the verse should tell a rival from the right word,
// so rivals are the words that differ from it in the fewest ways that a guesser could notice.
import roles from '../../data/roles.json' with { type: 'json' };
import { wordsOf } from '../quran';
import { refOf, scopeSpan, SURAH_COUNT, VERSE_COUNT, verseId } from '../quran/structure';
import { lessonAt, versesOf, type Lesson } from './lessons';
import { below, shuffled, type Random } from './random';
import { indexesOf } from './spans';
import { lettersOf, tokenAt, tokensOf, type Token } from './tokens';
import { shapeOf } from './wordShape';

/** How much each difference from the right word gives away. */
const TELLS = {
  otherRole: 40,
  otherRhyme: 16,
  outsideLesson: 8,
  outsideSurah: 2,
  borrowedRole: 3,
  clash: 2.5,
  tie: 2,
  uses: 2,
  size: 0.25,
  recurrence: 6,
};

const NEARBY_VERSES = 8;

const CAN_PLAY = { opening: new Set(roles.opening), ending: new Set(roles.ending) };

interface Pool {
  lesson: Lesson;
  verses: number[];
  tokens: Token[];
  /** How often each word occurs in the lesson. */
  uses: Map<string, number>;
}

let latest: Pool | undefined;

function poolAround({ verse }: Token): Pool {
  const lesson = lessonAt(refOf(verse));
  if (latest?.lesson !== lesson) {
    const verses = versesOf(lesson).map(verseId);
    const tokens = verses.flatMap(tokensOf);
    const uses = new Map<string, number>();
    for (const letters of tokens.map(lettersOf)) uses.set(letters, (uses.get(letters) ?? 0) + 1);
    latest = { lesson, verses, tokens, uses };
  }
  return latest;
}

/** A one-word verse or a set of letters has no like in its lesson, only at the head of surahs. */
const standsAlone = ({ verse, shape }: Token): boolean =>
  shape.isSpelledOut || wordsOf(verse).length === 1;

function roleTell(right: Token, rival: Token): number {
  if (rival.shape.isSpelledOut !== right.shape.isSpelledOut) return TELLS.otherRole;
  if (rival.role === right.role) return 0;
  const edge = right.role === 'middle' ? rival.role : right.role;
  return edge !== 'middle' && CAN_PLAY[edge].has(rival.text) ? TELLS.borrowedRole : TELLS.otherRole;
}

/** Scores how easily a word in the place of `right` would be found out. */
function tellsAgainst(right: Token): (rival: Token) => number {
  if (standsAlone(right)) {
    return rival => roleTell(right, rival) + Number(rival.shape.form !== right.shape.form);
  }
  const { lesson, verses, uses } = poolAround(right);
  const surah = scopeSpan({ type: 'surah', number: lesson.surah });
  const { [right.index - 1]: before, [right.index + 1]: after } = wordsOf(right.verse);
  const clashesBefore = before ? shapeOf(before).endClashes : 0;
  const clashesAfter = after ? shapeOf(after).startClashes : 0;
  const ownUses = uses.get(lettersOf(right)) ?? 1;
  return rival => {
    const { shape } = rival;
    let sum = roleTell(right, rival);
    if (right.role === 'ending' && shape.rhyme !== right.shape.rhyme) sum += TELLS.otherRhyme;
    if (!verses.includes(rival.verse)) sum += TELLS.outsideLesson;
    if (rival.verse < surah.first || rival.verse > surah.last) sum += TELLS.outsideSurah;
    if (clashesBefore & shape.startClashes || shape.endClashes & clashesAfter) sum += TELLS.clash;
    if (right.shape.isTied && !shape.isTied) sum += TELLS.tie;
    if ((uses.get(shape.letters) ?? 1) < ownUses) sum += TELLS.uses;
    if (shape.size !== right.shape.size) sum += TELLS.size;
    return sum;
  };
}

function inRole(verse: number, role: Token['role']): Token[] {
  if (role === 'middle') return tokensOf(verse).slice(1, -1);
  return [tokenAt(verse, role === 'opening' ? 0 : wordsOf(verse).length - 1)];
}

const nearby = ({ verse, role }: Token, reach: number): Token[] =>
  indexesOf({
    from: Math.max(0, verse - reach),
    to: Math.min(VERSE_COUNT - 1, verse + reach),
  }).flatMap(other => inRole(other, role));

const surahOpenings = (): Token[] =>
  indexesOf({ from: 1, to: SURAH_COUNT }).map(surah => tokenAt(verseId({ surah, ayah: 1 }), 0));

interface Candidate {
  token: Token;
  tells: number;
}

/** The best token for each word that is still free, the least telling first. */
function ranked(right: Token, tokens: Token[], taken: ReadonlySet<string>): Candidate[] {
  const tellsOf = tellsAgainst(right);
  const best = new Map<string, Candidate>();
  for (const token of tokens) {
    const { letters } = token.shape;
    if (taken.has(letters)) continue;
    const tells = tellsOf(token);
    if (tells < (best.get(letters)?.tells ?? Infinity)) best.set(letters, { token, tells });
  }
  return [...best.values()].sort((a, b) => a.tells - b.tells);
}

/** Looks in the lesson first, then ever further from it, until there are `count` to choose from. */
function candidatesFor(right: Token, count: number, taken: ReadonlySet<string>): Candidate[] {
  if (standsAlone(right)) return ranked(right, surahOpenings(), taken);
  const { tokens } = poolAround(right);
  let found = ranked(right, tokens, taken);
  let tolerated = TELLS.outsideLesson;
  for (let reach = NEARBY_VERSES; (found[count - 1]?.tells ?? Infinity) > tolerated; reach *= 2) {
    found = ranked(right, [...tokens, ...nearby(right, reach)], taken);
    tolerated = TELLS.otherRole - 1;
  }
  return found;
}

/**
 * Lays the right word and its equals in a ring, alike beside alike, and takes a stretch of it.
 * The right word falls anywhere in the stretch, so it is neither the odd one out nor the centre.
 */
function stretchAround(right: Token, equals: Token[], count: number, random: Random): Token[] {
  const ring = shuffled([right, ...equals], random).sort((a, b) => a.shape.form - b.shape.form);
  const start = (ring.indexOf(right) + ring.length - below(count + 1, random)) % ring.length;
  return [...ring, ...ring].slice(start, start + count + 1).filter(token => token !== right);
}

/** Words to offer against `right`, none of them with letters that are `taken`. */
export function rivalsOf(
  right: Token,
  count: number,
  taken: ReadonlySet<string>,
  random: Random,
): Token[] {
  const candidates = candidatesFor(right, count, taken);
  const limit = candidates[count - 1]?.tells ?? 0;
  const sure = candidates.filter(({ tells }) => tells < limit).map(({ token }) => token);
  const equals = candidates.filter(({ tells }) => tells === limit).map(({ token }) => token);
  return [...sure, ...stretchAround(right, equals, count - sure.length, random)];
}

/** How much the best `count` rivals in its lesson would give a word away; 0 if not at all. */
export function giveaway(right: Token, count: number, taken: ReadonlySet<string>): number {
  const { tokens, uses } = poolAround(right);
  const best = ranked(right, tokens, taken);
  // A word that recurs is barred as a rival wherever it occurs, so its being on offer is a hint.
  const recurrence = uses.get(lettersOf(right)) === 1 ? 0 : TELLS.recurrence;
  return indexesOf({ from: 0, to: count - 1 }).reduce(
    (sum, place) => sum + Math.min(best[place]?.tells ?? Infinity, TELLS.outsideLesson),
    recurrence,
  );
}
