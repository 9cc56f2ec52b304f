import { createHash, type Hash } from 'node:crypto';

/** Tells whether content has changed. It guards against nobody, so MD5 will do. */
export function startChecksum(): Hash {
  return createHash('md5');
}

export function checksumOf(text: string): string {
  return startChecksum().update(text).digest('hex');
}
