import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { del, delMany, get, keys, set } from 'idb-keyval';
import { BYTES_PER_MB } from '@/common/region';
import { switches } from '@/dev/preview/switches';
import type { FileService } from '@/services/files';

/** Stands in for `file://`. The map's stand-in answers such addresses from these files. */
export const FILE_PROTOCOL = 'phone';

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`There is no file ${path}.`);
  return blob;
}

async function pathsUnder(folder: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${folder}/`));
}

/** Files as IndexedDB entries, keyed by path. */
export const files: FileService = {
  urlOf: (path) => `${FILE_PROTOCOL}://${path}`,
  sizeOf: async (path) => (await get<Blob>(path))?.size ?? null,
  async list(folder) {
    const paths = await pathsUnder(folder);
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
  },
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  write: (path, contents) => set(path, new Blob([contents as BlobPart])),
  append: async (path, bytes) =>
    set(path, new Blob([(await get<Blob>(path)) ?? '', bytes as BlobPart])),
  async move(from, to) {
    await set(to, await blobAt(from));
    await del(from);
  },
  async remove(path) {
    const isFile = (await get(path)) !== undefined;
    await delMany(isFile ? [path] : await pathsUnder(path));
  },
  md5: async (path) => bytesToHex(md5(await files.read(path))),
  freeBytes: async () => switches.getState().freeMb * BYTES_PER_MB,
};
