import { z } from 'zod';
import type { FileService } from '@/services/files';
import type { Services } from '@/services/services';

const FOLDER = 'map-data';

/** A GeoJSON file that the map reads, and what it was written from. */
export const mapFileSchema = z.object({ path: z.string(), bytes: z.number(), version: z.string() });
export type MapFile = z.infer<typeof mapFileSchema>;

type Order = {
  sourceId: string;
  version: string;
  /** The file that the source was last given, perhaps at an earlier launch. */
  last: MapFile | undefined;
  /** Hands over the text, piece by piece. */
  fill(take: (text: string) => Promise<void>): Promise<void>;
};

/** The last file, if it is whole and of this version. Else one with a new name, so that it reloads. */
export async function provideMapFile(
  { files, newId }: Services,
  { sourceId, version, last, fill }: Order,
): Promise<MapFile> {
  if (last?.version === version && (await files.sizeOf(last.path)) === last.bytes) return last;

  // The last one stays, as the map may still be reading it and never retries a missing file.
  const folder = `${FOLDER}/${sourceId}`;
  await removeAllBut(files, folder, last?.path);

  const file = { path: `${folder}/${newId()}.json`, bytes: 0, version };
  await fill((text) => {
    const piece = new TextEncoder().encode(text);
    file.bytes += piece.length;
    return files.append(file.path, piece);
  });
  return file;
}

async function removeAllBut(files: FileService, folder: string, kept?: string): Promise<void> {
  for (const name of await files.list(folder)) {
    const path = `${folder}/${name}`;
    if (path !== kept) await files.remove(path);
  }
}
