import { createHash } from 'node:crypto';

/** Tells whether content has changed. It guards against nobody, so MD5 will do. */
export function checksumOf(text: string): string {
  return createHash('md5').update(text).digest('hex');
}
