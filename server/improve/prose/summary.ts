/** Room for two or three sentences. Every winter place travels to the phone on first launch. */
const MAX_LENGTH = 360;
const MIN_WORDS = 4;

/** Sentences that only make sense on the agency's web page. */
const POINTS_ELSEWHERE =
  /\b(click|here\W*$|website|pdf|https?|www|link|phone|call the)\b|more information|^(view|see|map)\b/i;
/** A notice about one past season, which the record goes on carrying. */
const DATED_NOTICE = /\b20[12]\d\b|^(please )?note\b/i;

/** The first few sentences that say something about the place, or undefined when none does. */
export function summaryOf(sentences: string[]): string | undefined {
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
  return !POINTS_ELSEWHERE.test(sentence) && !DATED_NOTICE.test(sentence);
}

function withFullStop(sentence: string): string {
  return /[.!?]$/.test(sentence) ? sentence : `${sentence}.`;
}
