import { BYTES_PER_MB, type Region } from '@/common/region';

/** Features travel compressed, and while they are being written the database holds them thrice. */
const FEATURE_GROWTH = 25;

export function needsPack(region: Region, installed: Region | undefined): boolean {
  return region.tileChecksum !== installed?.tileChecksum;
}

export function packBytesOf(region: Region, installed: Region | undefined): number {
  return needsPack(region, installed) ? region.tileBytes : 0;
}

export function featureBytesOf(region: Region): number {
  return region.dataSizeMb * BYTES_PER_MB;
}

/** What a download, or an update of the installed version, brings over the network. */
export function downloadBytesOf(region: Region, installed?: Region): number {
  return packBytesOf(region, installed) + featureBytesOf(region);
}

/** The most room that writing a region's features takes. */
export function featureRoomBytesOf(region: Region): number {
  return featureBytesOf(region) * FEATURE_GROWTH;
}

/** The room that a region takes beside its zip: the unzipped tiles and the features. */
export function installBytesOf(region: Region): number {
  return region.tileUnpackedBytes + featureRoomBytesOf(region);
}
