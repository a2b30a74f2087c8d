// Wrong options and decoys. Nothing but knowing the verse should tell a rival from the right word,
// so rivals are the words that differ from it in the fewest ways that a guesser could notice.
import { wordsOf } from '../quran';
import { nearby, poolAround, surahOpenings } from './pool';
import { below, shuffled, type Random } from './random';
import { lettersOf, type Token } from './tokens';
import { shapeOf } from './wordShape';

/** How much each difference gives away. The guessers in rivals.test.ts hold these in balance. */
const TELLS = {
  spelledOut: 50,
  otherRhyme: 20,
  outsideLesson: 8,
  recurrence: 6,
  otherRole: 3,
  clash: 2.5,
  outsideSurah: 2,
  untied: 3,
  fewerUses: 2,
  size: 0.25,
};

/** How many words are weighed for each rival wanted. More would only slow long lessons down. */
const WEIGHED_PER_RIVAL = 10;

/** In verses: how far the search first reaches beyond the lesson, and how far it goes for a rhyme. */
const NEARBY_VERSES = 8;
const FURTHEST_RHYME = 32;

/** A one-word verse or a set of letters has no like in its lesson, only at the head of surahs. */
const standsAlone = ({ verse, shape }: Token): boolean =>
  shape.isSpelledOut || wordsOf(verse).length === 1;

const kindTell = (right: Token, rival: Token): number =>
  rival.shape.isSpelledOut === right.shape.isSpelledOut ? 0 : TELLS.spelledOut;

/** Scores how easily a word in the place of `right` would be found out. */
function tellsAgainst(right: Token): (rival: Token) => number {
  if (standsAlone(right)) {
    return rival => kindTell(right, rival) + Number(rival.shape.form !== right.shape.form);
  }
  const { verses, surah, uses } = poolAround(right);
  const { [right.index - 1]: before, [right.index + 1]: after } = wordsOf(right.verse);
  const clashesBefore = before ? shapeOf(before).endClashes : 0;
  const clashesAfter = after ? shapeOf(after).startClashes : 0;
  const ownUses = uses.get(lettersOf(right)) ?? 1;
  return rival => {
    const { shape } = rival;
    let sum = kindTell(right, rival);
    if (rival.role !== right.role) sum += TELLS.otherRole;
    if (right.role === 'ending' && shape.rhyme !== right.shape.rhyme) sum += TELLS.otherRhyme;
    if (!verses.includes(rival.verse)) sum += TELLS.outsideLesson;
    if (rival.verse < surah.first || rival.verse > surah.last) sum += TELLS.outsideSurah;
    if (clashesBefore & shape.startClashes || shape.endClashes & clashesAfter) sum += TELLS.clash;
    if (right.shape.isTied && !shape.isTied) sum += TELLS.untied;
    if ((uses.get(shape.letters) ?? 1) < ownUses) sum += TELLS.fewerUses;
    if (shape.size !== right.shape.size) sum += TELLS.size;
    return sum;
  };
}

interface Candidate {
  token: Token;
  tells: number;
}

/** The first `most` different words that are not taken, from `start` onwards and round. */
function free(tokens: Token[], taken: ReadonlySet<string>, start = 0, most = Infinity): Token[] {
  const found = new Map<string, Token>();
  for (let step = 0; step < tokens.length && found.size < most; step++) {
    const token = tokens[(start + step) % tokens.length];
    if (!token || taken.has(token.shape.letters)) continue;
    if (token.role !== 'middle' || !found.has(token.shape.letters))
      found.set(token.shape.letters, token);
  }
  return [...found.values()];
}

function ranked(right: Token, tokens: Token[]): Candidate[] {
  const tellsOf = tellsAgainst(right);
  // A token with the same reading is `right` in another spelling.
  return tokens
    .filter(token => token.reading !== right.reading)
    .map(token => ({ token, tells: tellsOf(token) }))
    .sort((a, b) => a.tells - b.tells);
}

/** Looks in the lesson first, then ever further from it, until there are `count` to choose from. */
function candidatesFor(
  right: Token,
  count: number,
  taken: ReadonlySet<string>,
  random: Random,
): Candidate[] {
  if (standsAlone(right)) return ranked(right, free(surahOpenings(), taken));
  const pool = poolAround(right).canPlay[right.role];
  const inLesson = free(pool, taken, below(pool.length, random), count * WEIGHED_PER_RIVAL);
  let found = ranked(right, inLesson);
  let tolerated = TELLS.outsideLesson;
  for (let reach = NEARBY_VERSES; (found[count - 1]?.tells ?? Infinity) > tolerated; reach *= 2) {
    const beyond = free(nearby(right, reach), new Set([...taken, ...inLesson.map(lettersOf)]));
    found = ranked(right, [...inLesson, ...beyond]);
    tolerated = (reach < FURTHEST_RHYME ? TELLS.otherRhyme : TELLS.spelledOut) - 1;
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
  const candidates = candidatesFor(right, count, taken, random);
  const limit = candidates[count - 1]?.tells ?? 0;
  const sure = candidates.filter(({ tells }) => tells < limit).map(({ token }) => token);
  const equals = candidates.filter(({ tells }) => tells === limit).map(({ token }) => token);
  return [...sure, ...stretchAround(right, equals, count - sure.length, random)];
}

/** How much the best `count` rivals in its lesson would give a word away; 0 if not at all. */
export function giveaway(right: Token, count: number, taken: ReadonlySet<string>): number {
  const { canPlay, uses } = poolAround(right);
  const best = ranked(right, free(canPlay[right.role], taken, 0, count * WEIGHED_PER_RIVAL));
  // A word that recurs is barred as a rival wherever it occurs, so its being on offer is a hint.
  let sum = uses.get(lettersOf(right)) === 1 ? 0 : TELLS.recurrence;
  for (let place = 0; place < count; place++) {
    sum += Math.min(best[place]?.tells ?? Infinity, TELLS.outsideLesson);
  }
  return sum;
}
