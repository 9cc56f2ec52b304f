import { plainText } from './plainText';

/** The gap between a full stop and a capital, which may have lost its space. */
const SENTENCE_BREAK = /(?<=[.!?]) ?(?=[A-Z])/g;
/** A full stop that ends no sentence: "Mt.", "Hwy." or an initial. */
const ABBREVIATION = /\b(Mt|St|Hwy|Rd|Tr|Ft|[A-Z])\.$/;

/** The sentences, headings and list items of a piece of HTML. */
export function sentencesIn(html: string): string[] {
  if (html === '') return [];
  return plainText(html).split('\n').flatMap(splitParagraph);
}

export function splitParagraph(paragraph: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const gap of paragraph.matchAll(SENTENCE_BREAK)) {
    const sentence = paragraph.slice(start, gap.index);
    if (ABBREVIATION.test(sentence)) continue;
    sentences.push(sentence);
    start = gap.index + gap[0].length;
  }
  return [...sentences, paragraph.slice(start)].filter((sentence) => sentence !== '');
}
