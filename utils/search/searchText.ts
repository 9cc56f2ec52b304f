/** Ways to write one word. The first stands for them all when names are compared. */
const SPELLINGS = [
  ['mount', 'mt'],
  ['mountain', 'mtn'],
  ['saint', 'st'],
  ['creek', 'cr', 'ck', 'crk'],
  ['lake', 'lk'],
  ['fork', 'fk'],
  ['fort', 'ft'],
  ['road', 'rd'],
  ['trailhead', 'th'],
  ['campground', 'cg'],
  ['highway', 'hwy'],
];
const SPELLINGS_OF = new Map(SPELLINGS.flatMap((group) => group.map((word) => [word, group])));

const SNO_PARK = /\bsnow?[- ]?parks?\b/g;
/** So that a sno-park is still found halfway through typing "snow park". */
const SNO_PARK_PARTS = ['snowpark', 'park'];
/** What signs and other maps put before a forest road's number. */
const FOREST_ROAD_PREFIXES = ['fr', 'fs', 'nf', 'nfs'];
/** Forest Road 4600 is signed as 46. */
const MAIN_ROAD_NUMBER = /^(\d\d)00\b/;
/** Words that say what a place is, not which one it is. */
const KIND_WORDS = new Set([
  'snopark',
  'mount',
  'trail',
  'trailhead',
  'forest',
  'road',
  ...FOREST_ROAD_PREFIXES,
]);

/** What people add to a name, as in "Bend, OR" or "Hoodoo ski resort". */
const ADDED_WORDS = new Set([
  'washington',
  'wa',
  'oregon',
  'or',
  'idaho',
  'id',
  'ski',
  'area',
  'resort',
  'the',
]);

/** Lower-case words and numbers, without accents or punctuation: "Coeur d'Alene" is coeur, dalene. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .replace(SNO_PARK, 'snopark');
  return plain.match(/[a-z]+|\d+/g) ?? [];
}

/** Every word under which a name is found. */
export function searchTextOf(name: string, roadNumber?: string): string {
  if (roadNumber) return `${searchTextOf(name)} ${searchTextOf(`Forest Road ${roadNumber}`)}`;

  const words = wordsOf(name).flatMap((word) => SPELLINGS_OF.get(word) ?? word);
  if (words.includes('snopark')) words.push(...SNO_PARK_PARTS);
  if (name.includes('Forest Road')) words.push(...FOREST_ROAD_PREFIXES);

  // So that "4600370" finds 4600-370, and "coeur d alene" finds Coeur d'Alene.
  const spurNumber = /(\d+)-(\d+)/.exec(name);
  if (spurNumber) words.push(spurNumber[1] + spurNumber[2]);
  const afterApostrophe = /['’]([a-z]{3,})/i.exec(name);
  if (afterApostrophe) words.push(afterApostrophe[1].toLowerCase());
  return words.join(' ');
}

/** The words to try again with when a name is not found under all that was typed. */
export function essentialWords(words: string[]): string[] {
  return words.filter((word) => !KIND_WORDS.has(word) && !ADDED_WORDS.has(word));
}

/** What tells a name from others, for ranking: "Mt. Hood Trail" and "mount hood" have one key. */
export function searchKeyOf(name: string): string {
  return wordsOf(name)
    .map((word) => SPELLINGS_OF.get(word)?.[0] ?? word)
    .filter((word) => !KIND_WORDS.has(word))
    .join(' ')
    .replace(MAIN_ROAD_NUMBER, '$1');
}
