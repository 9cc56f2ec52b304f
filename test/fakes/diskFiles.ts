import { createHash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { appendFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileService } from '@/services/files';

/** Real files in a folder. Only the free space is made up. */
export class DiskFiles implements FileService {
  free = 20_000_000_000;

  constructor(readonly folder: string) {}

  urlOf = (path: string) => `file://${this.locate(path)}`;

  sizeOf = async (path: string) =>
    statSync(this.locate(path), { throwIfNoEntry: false })?.size ?? null;

  list = async (folder: string) =>
    existsSync(this.locate(folder)) ? readdir(this.locate(folder)) : [];

  read = async (path: string): Promise<Uint8Array> =>
    new Uint8Array(await readFile(this.locate(path)));

  write = async (path: string, contents: string | Uint8Array) =>
    writeFile(await this.prepare(path), contents);

  append = async (path: string, bytes: Uint8Array) => appendFile(await this.prepare(path), bytes);

  move = async (from: string, to: string) => rename(this.locate(from), await this.prepare(to));

  remove = (path: string) => rm(this.locate(path), { recursive: true, force: true });

  md5 = async (path: string) =>
    createHash('md5')
      .update(await this.read(path))
      .digest('hex');

  freeBytes = async () => this.free;

  private locate(path: string) {
    return join(this.folder, path);
  }

  private async prepare(path: string) {
    await mkdir(dirname(this.locate(path)), { recursive: true });
    return this.locate(path);
  }
}
