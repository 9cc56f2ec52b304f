import { strFromU8 } from 'fflate';
import { BYTES_PER_MB, type Region } from '@/common/region';
import { type Manifest, MANIFEST_PATH, manifestSchema } from '@/common/tiles';
import { DownloadError } from './downloadError';
import { zipEntries, type ZipEntry } from './zipEntries';

/** Room for the names of 20,000 tiles. A region has under a thousand. */
const MANIFEST_LIMIT_BYTES = BYTES_PER_MB;

type Pack = { manifest: Manifest; tiles: Iterable<ZipEntry> };

/** Reads a pack. Its tiles come one by one, and only with a path and size that its manifest lists. */
export function openPack(zip: Uint8Array, region: Region): Pack {
  const entries = zipEntries(zip, region.tileUnpackedBytes + MANIFEST_LIMIT_BYTES);
  const manifest = readManifest(entries.next().value);
  return { manifest, tiles: listedTiles(entries, manifest) };
}

function readManifest(entry: ZipEntry | undefined): Manifest {
  if (entry?.path !== MANIFEST_PATH) throw new DownloadError('damaged');
  try {
    return manifestSchema.parse(JSON.parse(strFromU8(entry.bytes)));
  } catch (error) {
    throw new DownloadError('damaged', error);
  }
}

function* listedTiles(entries: Iterable<ZipEntry>, manifest: Manifest): Iterable<ZipEntry> {
  const awaitedSizes = new Map(manifest.tiles.map(({ path, bytes }) => [path, bytes]));
  for (const entry of entries) {
    if (awaitedSizes.get(entry.path) !== entry.bytes.length) throw new DownloadError('damaged');
    awaitedSizes.delete(entry.path);
    yield entry;
  }
  if (awaitedSizes.size > 0) throw new DownloadError('damaged');
}
