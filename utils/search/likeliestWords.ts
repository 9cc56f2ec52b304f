import { distance } from 'fastest-levenshtein';

/**
 * How many letters may be wrong, missing or extra. One slip makes a short word into another common
 * word, and a number into another road.
 */
export function slipsForgiven(word: string): number {
  if (word.length < 5 || /\d/.test(word)) return 0;
  return word.length === 5 ? 1 : 2;
}

/** The known words that are fewest slips from a typed one, which may be only half typed. */
export function likeliestWords(typed: string, known: string[]): string[] {
  let fewestSlips = slipsForgiven(typed);
  let likeliest: string[] = [];
  for (const word of known) {
    const slips = Math.min(distance(typed, word), distance(typed, word.slice(0, typed.length)));
    if (slips < fewestSlips) [fewestSlips, likeliest] = [slips, []];
    if (slips === fewestSlips) likeliest.push(word);
  }
  return likeliest;
}
