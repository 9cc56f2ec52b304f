import { basename } from 'node:path';
import { HeightMap } from './HeightMap';
import { overlay } from './overlay';
import { type Pyramid, buildPyramid } from './pyramid';
import { reproject } from './reproject';
import { type TerrainFile, withTerrainFile } from './terrainFile';

/** Merges GeoTIFFs into one set of heights. Where they overlap, the finest wins. */
export async function readTerrain(
  paths: string[],
  onProgress: (line: string) => void,
): Promise<Pyramid> {
  // Neighbouring fine files are joined first, so that nothing coarse shows between them.
  let merged = new HeightMap();
  for (const path of await finestFirst(paths)) {
    onProgress(`Reading terrain: ${basename(path)}`);
    const coarser = await withTerrainFile(path, reproject);
    overlay(coarser, merged);
    merged = coarser;
  }
  return buildPyramid(merged);
}

async function finestFirst(paths: string[]): Promise<string[]> {
  const files = [];
  for (const path of paths) files.push({ path, size: await withTerrainFile(path, pixelDegrees) });
  return files.sort((one, other) => one.size - other.size).map((file) => file.path);
}

function pixelDegrees({ bbox: [west, , east], width }: TerrainFile): number {
  return (east - west) / width;
}
