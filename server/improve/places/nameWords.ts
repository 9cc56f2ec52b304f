import { distance as editDistance } from 'fastest-levenshtein';

const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Words for what a place is, which the lists add and leave off at will. */
const TYPE_PHRASES = /sno-parks?|snow play|park n ski|guard station|winter sports/g;
const TYPE_WORDS = wordSet(
  'and area at cabin cabins campground gs inc lookout nordic of recreation rental resort shelter ski staging the trail trailhead warming',
);
/** "Kapka" and "Kapka Butte" are one place. */
const LANDFORMS = wordSet(
  'butte creek flat flats lake lakes mount mountain mt pass peak ridge spring springs summit',
);
/** Below this, one letter makes another word: "Lost" and "Post". */
const SHORTEST_MISSPELT_WORD = 6;

/** The words that name a place, without those for its type: ["kapka", "butte"]. */
export function nameWords(name: string): string[] {
  const plain = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’]/gu, '');
  const words = plain.replace(TYPE_PHRASES, ' ').match(/[a-z\d]+/g) ?? [];
  return words.filter((word) => !TYPE_WORDS.has(word));
}

/** The words on which every list agrees: ["kapka"]. */
export function coreWords(name: string): string[] {
  const words = nameWords(name);
  const core = words.filter((word) => !LANDFORMS.has(word));
  return core.length > 0 ? core : words;
}

/** The same but for spaces, a plural or one slip of the keys. */
export function isSameName(name: string, other: string): boolean {
  const joined = nameWords(name).join('');
  return name === other || (joined !== '' && isSameWord(joined, nameWords(other).join('')));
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
