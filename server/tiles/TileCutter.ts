import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { Bbox } from '@/common/geometry';
import {
  MAP_TILE_TEMPLATE,
  TERRAIN_TILE_TEMPLATE,
  type TileAddress,
  tilePath,
} from '@/common/tiles';
import { writeWholeFile } from '@/server/replaceFile';
import type { BaseMapIndex } from './basemap/BaseMapIndex';
import { encodeLayers } from './encodeLayers';
import { mapTilesOf, terrainTilesOf } from './packContents';
import { ContourTracer } from './terrain/ContourTracer';
import type { Pyramid } from './terrain/pyramid';
import { terrainTile } from './terrain/terrainTile';
import type { PackTile } from './writePack';

/** Enough to keep every thread busy. */
const TILES_AT_ONCE = 16;

type Job = { path: string; cut: () => Promise<Uint8Array | null> };

/** Cuts tiles into a folder. Each is cut once, however many packs hold it. */
export class TileCutter {
  private readonly contours: ContourTracer;
  /** For each path that has been cut, whether there was anything to write. */
  private readonly hasFile = new Map<string, boolean>();

  constructor(
    private readonly baseMap: BaseMapIndex,
    private readonly terrain: Pyramid,
    private readonly dir: string,
  ) {
    this.contours = new ContourTracer(terrain);
  }

  /** Every tile of a region's pack, in a fixed order. */
  async tilesOf(bbox: Bbox): Promise<PackTile[]> {
    const mapJobs = mapTilesOf(bbox).map((address) => ({
      path: tilePath(MAP_TILE_TEMPLATE, address),
      cut: () => this.mapTile(address),
    }));
    const terrainJobs = terrainTilesOf(bbox).map((address) => ({
      path: tilePath(TERRAIN_TILE_TEMPLATE, address),
      cut: () => terrainTile(this.terrain, address),
    }));
    const jobs = [...mapJobs, ...terrainJobs];
    const tiles = await pLimit(TILES_AT_ONCE).map(jobs, (job) => this.readOrCut(job));
    return tiles.filter((tile) => tile !== null);
  }

  stop(): Promise<void> {
    return this.contours.stop();
  }

  /** Null for bare ground, which is how the map draws a missing tile. */
  private async mapTile(address: TileAddress): Promise<Uint8Array | null> {
    const contours = await this.contours.layerAt(address);
    const layers = this.baseMap.layersAt(address);
    if (contours) return Buffer.concat([encodeLayers(layers), contours]);
    return Object.keys(layers).some((layer) => layer !== 'land') ? encodeLayers(layers) : null;
  }

  private async readOrCut({ path, cut }: Job): Promise<PackTile | null> {
    const file = join(this.dir, path);
    if (this.hasFile.has(path)) {
      return this.hasFile.get(path) ? { path, bytes: await readFile(file) } : null;
    }

    const bytes = await cut();
    this.hasFile.set(path, bytes !== null);
    if (!bytes) return null;
    await writeWholeFile(file, bytes);
    return { path, bytes };
  }
}
