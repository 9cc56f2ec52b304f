import { Router } from 'express';
import { BYTES_PER_MB, type Region } from '@/common/region';
import type { Database } from '@/server/db/database';
import { documentFactsByName } from '@/server/db/documents';
import { publishedRegions } from '@/server/db/regions';
import { featuresDocumentName } from '@/server/document';
import { readBuiltTiles } from '@/server/tiles/builtTiles';
import { sharedRead } from './sharedRead';

/** Rounded up to a hundredth, so that nothing small reads as nothing at all. */
function toMb(bytes = 0): number {
  return Math.ceil((bytes * 100) / BYTES_PER_MB) / 100;
}

/** A pack's figures come from this server's own files, so they describe what it would send. */
async function listRegions(db: Database, packsDir: string): Promise<Region[]> {
  const [regions, documents, tiles] = await Promise.all([
    publishedRegions(db),
    documentFactsByName(db),
    readBuiltTiles(packsDir),
  ]);
  return regions.map((region) => {
    const pack = tiles?.packs.get(region.id);
    return {
      ...region,
      dataSizeMb: toMb(documents.get(featuresDocumentName(region.id))?.bytes),
      tileSizeMb: toMb(pack?.bytes),
      tileBytes: pack?.bytes ?? 0,
      tileUnpackedBytes: pack?.unpackedBytes ?? 0,
      tileChecksum: pack?.md5 ?? null,
    };
  });
}

export function regionRoutes(db: Database, packsDir: string): Router {
  const readRegions = sharedRead(() => listRegions(db, packsDir));

  return Router().get('/regions', async (_request, response) => {
    response.json(await readRegions());
  });
}
