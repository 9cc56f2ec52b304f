import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toMercator } from '@turf/projection';
import { fromGridPoint, tilesCovering } from '@/common/tileGrid';
import { TERRAIN_MAX_ZOOM, TERRAIN_TILE_SIZE, type TileAddress } from '@/common/tiles';
import { replaceFile } from '@/server/replaceFile';
import { withTerrainFile } from '@/server/tiles/terrain/terrainFile';
import type { Download, Pull } from './download';
import { getBytes, withRetries } from './request';

/** A piece is a tile of this zoom, at the detail of the finest terrain tiles: about 4 MB. */
const PIECE_ZOOM = 8;
const PIECE_PX = TERRAIN_TILE_SIZE * 2 ** (TERRAIN_MAX_ZOOM - PIECE_ZOOM);

/** Only the missing pieces are fetched: mountains do not change from month to month. */
export const TERRAIN_DOWNLOAD: Download = {
  source: 'terrain',
  async save(dir, pull) {
    const pieces = tilesCovering(pull.bbox, PIECE_ZOOM);
    for (const [index, piece] of pieces.entries()) {
      const file = path.join(dir, `pulled-${piece.x}-${piece.y}.tif`);
      if (existsSync(file)) continue;
      pull.onProgress(`piece ${index + 1} of ${pieces.length}`);
      await withRetries(pull, () => replaceFile(file, (draft) => savePiece(piece, draft, pull)));
    }
    return `has all ${pieces.length} pieces`;
  },
};

async function savePiece({ z, x, y }: TileAddress, file: string, pull: Pull): Promise<void> {
  const southWest = toMercator(fromGridPoint({ x, y: y + 1 }, z));
  const northEast = toMercator(fromGridPoint({ x: x + 1, y }, z));
  const bytes = await getBytes(`${pull.services.elevation}/3DEPElevation/ImageServer/exportImage`, {
    bbox: [...southWest, ...northEast].join(),
    bboxSR: 3857,
    imageSR: 3857,
    size: `${PIECE_PX},${PIECE_PX}`,
    format: 'tiff',
    pixelType: 'F32',
    noData: -9999,
    f: 'image',
  });
  await writeFile(file, bytes);
  // An error also arrives as a 200, so only reading the image through proves that it is one.
  await withTerrainFile(file, ({ read, width, height }) =>
    read({ left: 0, top: 0, width, height }),
  );
}
