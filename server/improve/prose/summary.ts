import { plainText } from '@/server/improve/text/plainText';
import { splitParagraph } from '@/server/improve/text/sentences';

/** Room for two or three sentences. Every winter place travels to the phone on first launch. */
const MAX_LENGTH = 360;
const MIN_WORDS = 4;

const NOT_WORTH_READING = [
  // Pointers that only work on the agency's web page.
  /\b(click|website|pdf|https?|www|link|phone|call the|more information)\b/i,
  /^(view|see|map)\b|\bhere\W*$/i,
];

/** A paragraph about one past season, which the record goes on carrying. */
const OLD_NOTICE = /^(please )?note\b|\b(as of|this (winter|season)).{0,20}20\d\d|20\d\d season/i;

/** The first few sentences that say something about the place, or undefined when none does. */
export function summaryOf(html: string): string | undefined {
  const paragraphs = plainText(html).split('\n');
  const sentences = paragraphs
    .filter((paragraph) => !OLD_NOTICE.test(paragraph))
    .flatMap(splitParagraph);
  let summary = '';
  for (const sentence of sentences.filter(isWorthReading)) {
    const longer = `${summary} ${withFullStop(sentence)}`.trim();
    if (longer.length > MAX_LENGTH) break;
    summary = longer;
  }
  return summary || undefined;
}

function isWorthReading(sentence: string): boolean {
  const lowerCaseWords = sentence.match(/\b[a-z]+\b/g) ?? [];
  const isHeading = lowerCaseWords.length < 2 || sentence.endsWith(':');
  if (isHeading || sentence.split(' ').length < MIN_WORDS) return false;
  return !NOT_WORTH_READING.some((words) => words.test(sentence));
}

function withFullStop(sentence: string): string {
  return /[.!?]$/.test(sentence) ? sentence : `${sentence}.`;
}
