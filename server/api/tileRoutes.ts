import { existsSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import { TILE_PATH } from '@/common/tiles';
import type { Database } from '@/server/db/database';
import { publishedRegions } from '@/server/db/regions';
import { readBuiltTiles } from '@/server/tiles/builtTiles';
import { HttpError, unknownRegion } from './httpError';

/** A tile's address holds its version, so what is at that address never changes. */
const CACHE_FOR_EVER = 'public, max-age=31536000, immutable';

export function tileRoutes(db: Database, packsDir: string): Router {
  const router = Router();

  router.get('/regions/:id/tiles', async (request, response) => {
    const { id } = request.params;
    const pack = (await readBuiltTiles(packsDir))?.packs.get(id);
    if (!pack) {
      const regions = await publishedRegions(db);
      if (!regions.some((region) => region.id === id)) throw unknownRegion(id);
      throw new HttpError(404, `The tile pack of "${id}" has not been built yet.`);
    }
    // Unlike a file's date, the checksum is the same on every server, so a download can resume on any.
    response.set('ETag', `"${pack.md5}"`);
    response.sendFile(pack.path, { lastModified: false, dotfiles: 'allow' });
  });

  router.get('/tiles/:version/*tile', async (request, response) => {
    const { version } = request.params;
    const tile = request.params.tile.join('/');
    const built = await readBuiltTiles(packsDir);
    if (version !== built?.version) {
      throw new HttpError(
        404,
        `There is no tile version "${version}". GET /about gives the newest.`,
      );
    }
    if (!TILE_PATH.test(tile)) throw new HttpError(404, `"${tile}" is not the path of a tile.`);

    response.set('Cache-Control', CACHE_FOR_EVER);
    if (existsSync(path.join(built.tilesDir, tile))) {
      if (tile.endsWith('.pbf')) response.type('application/vnd.mapbox-vector-tile');
      response.sendFile(tile, { root: built.tilesDir });
    } else {
      // No tile is cut where there is nothing to draw, and a map takes 204 as an empty one.
      response.status(204).end();
    }
  });

  return router;
}
