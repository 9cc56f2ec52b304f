import { writeArrayBuffer } from 'geotiff';
import type { Bbox, Position } from '@/common/geometry';

/** A square GeoTIFF in longitude and latitude, with `heightAt` the centre of each pixel. */
export function geoTiffOf(
  [west, south, east, north]: Bbox,
  sidePx: number,
  heightAt: (position: Position) => number,
): Uint8Array {
  const lonStep = (east - west) / sidePx;
  const latStep = (north - south) / sidePx;
  const heights = new Float32Array(sidePx * sidePx);
  for (let row = 0; row < sidePx; row++) {
    for (let column = 0; column < sidePx; column++) {
      const centre: Position = [west + (column + 0.5) * lonStep, north - (row + 0.5) * latStep];
      heights[row * sidePx + column] = heightAt(centre);
    }
  }
  const tiff = writeArrayBuffer(heights, {
    width: sidePx,
    height: sidePx,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [lonStep, latStep, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
  });
  return new Uint8Array(tiff);
}
