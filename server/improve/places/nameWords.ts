import { distance as editDistance } from 'fastest-levenshtein';

const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Words for what a place is, which the lists add and leave off at will. */
const TYPE_PHRASES = /sno-parks?|snow play|park n ski|guard station|winter sports/g;
const TYPE_WORDS = wordSet(
  'and area at bowl cabin campground inc lookout mount mt nordic of parking recreation rental resort shelter ski staging the trail trailhead warming',
);
/** "Kapka" and "Kapka Butte" are one place. */
const LANDFORMS = wordSet('butte creek flat lake mountain pass peak ridge spring summit');
const PLURAL = /(?<=\w{2}[^s])s$/;
/** Below this, one letter makes another word: "Lost" and "Post". */
const SHORTEST_MISSPELT_WORD = 6;

/** The words that name a place, in the singular and without those for its type: ["kapka", "butte"]. */
export function nameWords(name: string): string[] {
  const plain = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’]/gu, '');
  const words = plain.replace(TYPE_PHRASES, ' ').match(/[a-z\d]+/g) ?? [];
  return words.map((word) => word.replace(PLURAL, '')).filter((word) => !TYPE_WORDS.has(word));
}

/** The words on which every list agrees: ["kapka"]. */
export function coreWords(name: string): string[] {
  const words = nameWords(name);
  const core = words.filter((word) => !LANDFORMS.has(word));
  return core.length > 0 ? core : words;
}

/** The same but for spaces, one slip of the keys, a landform, or a second name after a slash. */
export function isSameName(name: string, other: string): boolean {
  const [names, others] = [name.split('/'), other.split('/')];
  return name === other || names.some((one) => others.some((another) => isSameOne(one, another)));
}

function isSameOne(name: string, other: string): boolean {
  const [core, otherCore] = [coreWords(name).join(''), coreWords(other).join('')];
  if (core === '' || !isSameWord(core, otherCore)) return false;
  if (lettersIn(name) !== lettersIn(other)) return false;
  // "Fish Lake" and "Fish Creek" are two places.
  const [fewer, more] = [name, other].map(landformsIn).sort((a, b) => a.length - b.length);
  return fewer.every((landform) => more.includes(landform));
}

/** The B of "Lot B" is no slip for an A. */
function lettersIn(name: string): string {
  return nameWords(name)
    .filter((word) => word.length === 1)
    .join('');
}

function landformsIn(name: string): string[] {
  return nameWords(name).filter((word) => LANDFORMS.has(word));
}

/** One name is the other with words added, as "Nile" and "Nile Feeding Area". */
export function isLikeName(name: string, other: string): boolean {
  const [shorter, longer] = [coreWords(name), coreWords(other)].sort((a, b) => a.length - b.length);
  const isInLonger = (word: string): boolean => longer.some((each) => isSameWord(word, each));
  return shorter.length > 0 && shorter.every(isInLonger);
}

function isSameWord(word: string, other: string): boolean {
  if (word === other) return true;
  const mayBeMisspelt = word.length >= SHORTEST_MISSPELT_WORD && !/\d/.test(word + other);
  return mayBeMisspelt && editDistance(word, other) === 1;
}
