import { z } from 'zod';

export const MAP_MAX_ZOOM = 11;
export const TERRAIN_MAX_ZOOM = 10;
export const TERRAIN_TILE_SIZE = 256;

/** In a terrain tile, a height is red × 256 + green + blue / 256, less this. */
export const TERRARIUM_OFFSET_M = 32_768;

/** Where tiles lie in a pack, in the phone's tile folder and under `/tiles/{version}/`. */
export const MAP_TILE_TEMPLATE = 'map/{z}/{x}/{y}.pbf';
export const TERRAIN_TILE_TEMPLATE = 'terrain/{z}/{x}/{y}.png';
export const TILE_PATH = /^(map\/\d+\/\d+\/\d+\.pbf|terrain\/\d+\/\d+\/\d+\.png)$/;

export type TileAddress = { z: number; x: number; y: number };

export function tilePath(template: string, { z, x, y }: TileAddress): string {
  return template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}

/** The first entry of every pack. */
export const MANIFEST_PATH = 'manifest.json';

export const manifestSchema = z.object({
  regionId: z.string(),
  /** Every other entry of the pack, with its unzipped size. */
  tiles: z.array(z.object({ path: z.string().regex(TILE_PATH), bytes: z.int().nonnegative() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The layers of a vector tile, and the properties of each one's features. */
export type BaseMapLayers = {
  /** What land leaves out is sea, which `water` holds. */
  land: Record<string, never>;
  water: { class: 'sea' | 'lake' | 'river' | 'stream' | 'glacier'; name?: string };
  roads: { class: 'motorway' | 'primary' | 'secondary' | 'minor'; name?: string; ref?: string };
  borders: { class: 'country' | 'state' };
  lifts: { name?: string };
  /** A lower `rank` wins when labels collide. */
  names: {
    class: 'city' | 'town' | 'village' | 'hamlet' | 'peak' | 'pass' | 'lake';
    name: string;
    rank: number;
  };
  /** `index` is 1 on the heavier, labelled contours. */
  contours: { feet: number; index: 0 | 1 };
};
