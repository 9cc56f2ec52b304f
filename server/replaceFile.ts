import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Lets `write` fill a draft, which takes the file's place only once it is whole. */
export async function replaceFile(
  file: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${file}.${process.pid}.part`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await write(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

export function writeWholeFile(file: string, content: string | Uint8Array): Promise<void> {
  return replaceFile(file, (draft) => writeFile(draft, content));
}
