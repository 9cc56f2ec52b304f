import { availableParallelism } from 'node:os';
import { pool } from 'workerpool';
import { TERRAIN_TILE_SIZE, type TileAddress } from '@/common/tiles';
import type { ContourDetail, contourLayer } from './contourLayer';
import type { Pyramid } from './pyramid';
import { REACH_PX } from './resample';

/**
 * The top zoom is also drawn many times enlarged, so its bends must be round. Below zoom 10,
 * contours would run together and the hillshade says enough.
 */
const DETAIL_BY_ZOOM: Partial<Record<number, ContourDetail>> = {
  10: { intervalFeet: 200, cells: 128, tolerance: 5 },
  11: { intervalFeet: 100, cells: 256, tolerance: 1.5 },
};

/** A map tile is traced from a quarter of a terrain tile of the zoom above. */
const SIDE_PX = TERRAIN_TILE_SIZE / 2;

/** The main thread cannot keep more than this busy, and each takes memory. */
const MAX_WORKERS = 4;

/** Traces contours, which are most of a build's work, on worker threads. */
export class ContourTracer {
  private readonly workers = pool(require.resolve('./contourWorker'), {
    workerType: 'thread',
    maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
    workerThreadOpts: { execArgv: ['--require', 'tsx/cjs'] },
  });

  constructor(private readonly pyramid: Pyramid) {}

  /** The encoded layer, or null when the tile has no contours. */
  async layerAt({ z, x, y }: TileAddress): Promise<Uint8Array | null> {
    const detail = DETAIL_BY_ZOOM[z];
    if (!detail || !this.pyramid[z - 1].get(Math.floor(x / 2), Math.floor(y / 2))) return null;

    const heights = this.pyramid[z - 1].read({
      left: x * SIDE_PX - REACH_PX,
      top: y * SIDE_PX - REACH_PX,
      width: SIDE_PX + 2 * REACH_PX,
      height: SIDE_PX + 2 * REACH_PX,
    });
    return this.workers.exec<typeof contourLayer>('contourLayer', [heights, detail]);
  }

  async stop(): Promise<void> {
    await this.workers.terminate();
  }
}
