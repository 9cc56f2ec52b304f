import { createHash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/** Changes whenever a file in the folders is added, removed or saved. */
export async function fingerprintOf(folders: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const folder of folders) {
    const names = await readdir(folder, { recursive: true });
    for (const file of names.sort().map((name) => path.join(folder, name))) {
      hash.update(`${file} ${(await stat(file)).mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}
