import UPNG from 'upng-js';
import { lonScaleAt } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { toGridPoint, WORLD_WIDTH_M } from '@/common/tileGrid';
import {
  TERRAIN_MAX_ZOOM,
  TERRAIN_TILE_SIZE,
  TERRARIUM_OFFSET_M,
  type TileAddress,
} from '@/common/tiles';
import { MeasuredLine } from '@/utils/geometry/MeasuredLine';
import { nextTurn } from '@/utils/nextTurn';

/** At one height a pixel this covers some 200 km. A longer line is sampled more coarsely. */
const MOST_STEPS = 2000;
const HEIGHTS_PER_TURN = 500;
const BYTES_PER_PIXEL = 4;

/** Reads a Terrarium PNG, or gives null when the tile is not on the phone. */
type ReadTile = (address: TileAddress) => Promise<Uint8Array | null>;

/** Heights from the terrain tiles. The phone's map cannot be asked for them. */
export class Terrain {
  private readonly pixelsByTile = new Map<string, Uint8Array>();

  constructor(private readonly readTile: ReadTile) {}

  /** Heights at even steps along a line, no finer than the grid. Null if a tile under it is missing. */
  async heightsAlongM(positions: Position[]): Promise<number[] | null> {
    const line = new MeasuredLine(positions);
    const wholePixels = Math.floor(line.lengthM / pixelWidthM(positions[0]));
    const heightsM: number[] = [];
    for (const position of line.evenPositions(Math.min(Math.max(wholePixels, 1), MOST_STEPS))) {
      const heightM = await this.heightAtM(position);
      if (heightM === null) return null;
      heightsM.push(Math.round(heightM * 10) / 10);
      if (heightsM.length % HEIGHTS_PER_TURN === 0) await nextTurn();
    }
    return heightsM;
  }

  /** A blend of the four pixels around the position, so that the ground has no steps. */
  private async heightAtM(position: Position): Promise<number | null> {
    const inTiles = toGridPoint(position, TERRAIN_MAX_ZOOM);
    // A pixel's height holds at its centre.
    const x = inTiles.x * TERRAIN_TILE_SIZE - 0.5;
    const y = inTiles.y * TERRAIN_TILE_SIZE - 0.5;

    let blendM = 0;
    for (const row of [Math.floor(y), Math.floor(y) + 1]) {
      for (const column of [Math.floor(x), Math.floor(x) + 1]) {
        const heightM = await this.pixelHeightM(column, row);
        if (heightM === null) return null;
        blendM += heightM * (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      }
    }
    return blendM;
  }

  /** The column and row are counted across the whole world. */
  private async pixelHeightM(column: number, row: number): Promise<number | null> {
    const x = Math.floor(column / TERRAIN_TILE_SIZE);
    const y = Math.floor(row / TERRAIN_TILE_SIZE);
    const pixels = this.pixelsByTile.get(`${x}/${y}`) ?? (await this.loadTile(x, y));
    if (pixels === null) return null;

    const pixel = (row % TERRAIN_TILE_SIZE) * TERRAIN_TILE_SIZE + (column % TERRAIN_TILE_SIZE);
    const [red, green, blue] = pixels.subarray(pixel * BYTES_PER_PIXEL);
    return red * 256 + green + blue / 256 - TERRARIUM_OFFSET_M;
  }

  private async loadTile(x: number, y: number): Promise<Uint8Array | null> {
    const png = await this.readTile({ z: TERRAIN_MAX_ZOOM, x, y });
    if (png === null) return null;
    const [frame] = UPNG.toRGBA8(UPNG.decode(new Uint8Array(png).buffer));
    const pixels = new Uint8Array(frame);
    this.pixelsByTile.set(`${x}/${y}`, pixels);
    return pixels;
  }
}

function pixelWidthM(position: Position): number {
  const pixelsRoundTheWorld = 2 ** TERRAIN_MAX_ZOOM * TERRAIN_TILE_SIZE;
  return (WORLD_WIDTH_M * lonScaleAt(position)) / pixelsRoundTheWorld;
}
