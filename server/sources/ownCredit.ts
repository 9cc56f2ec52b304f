import { readFileSync } from 'node:fs';
import type { SourceId } from './catalog';
import { filesOf } from './rows';

export type OwnCredit = { credit: string; licence: string };

/**
 * Files that do not come from a source's usual publisher say so in a `credit.txt` beside them:
 * the credit on its first line, and the licence on its second.
 */
export function ownCreditOf(sourcesDir: string, source: SourceId): OwnCredit | null {
  const [file] = filesOf(sourcesDir, source, /^credit\.txt$/i);
  const text = file ? readFileSync(file, 'utf8').trim() : '';
  if (text === '') return null;
  const [credit, licence = 'Not stated'] = text.split(/\s*\n\s*/);
  return { credit, licence };
}
