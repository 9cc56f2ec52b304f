import { coversWinter, isSummerOnly } from './summerOnly';

/** Only of the place itself, and not of its fireplace or its information desk. */
const OUT_OF_USE =
  /^(this (snow?-?park|shelter|hut|campground|site)|site) (is|was|has)\b.*((not|no longer) operational|permanently closed|destroyed|burned down)/i;
const WHEN_FOR_RENT =
  /available (for|to) rent|\b(cabin|lookout|station)s? (is|are) (typically )?(open|available)/i;

/** The sentence which says that the place is out of use, if there is one. */
export function outOfUseNotice(sentences: string[]): string | undefined {
  return sentences.find((sentence) => OUT_OF_USE.test(sentence));
}

export function isRentedOnlyInSummer(sentences: string[]): boolean {
  const seasons = sentences.filter((sentence) => WHEN_FOR_RENT.test(sentence));
  return seasons.some(isSummerOnly) && !seasons.some(coversWinter);
}
