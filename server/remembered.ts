import { LRUCache } from 'lru-cache';

/** More than the forests' names or the common opening hours, and still little memory. */
const MOST_ANSWERS = 10_000;

/** The same function, for a slow one that is asked about the same texts again and again. */
export function remembered<Answer>(answerTo: (text: string) => Answer): (text: string) => Answer {
  const answers = new LRUCache<string, { answer: Answer }>({
    max: MOST_ANSWERS,
    memoMethod: (text) => ({ answer: answerTo(text) }),
  });
  return (text) => answers.memo(text).answer;
}
