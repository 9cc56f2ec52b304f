import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PackTile } from './writePack';

type Cut = () => Uint8Array | null | Promise<Uint8Array | null>;

/** A build's single tiles. Each is cut once, however many packs hold it. */
export class TileFolder {
  /** For each path that has been cut, whether there was anything to write. */
  private readonly hasFile = new Map<string, boolean>();

  constructor(private readonly dir: string) {}

  /** The tile at `path`, or null if it is empty. */
  async readOrCut(path: string, cut: Cut): Promise<PackTile | null> {
    const file = join(this.dir, path);
    if (this.hasFile.has(path)) {
      return this.hasFile.get(path) ? { path, bytes: await readFile(file) } : null;
    }

    const bytes = await cut();
    this.hasFile.set(path, bytes !== null);
    if (!bytes) return null;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, bytes);
    return { path, bytes };
  }
}
