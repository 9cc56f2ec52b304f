import { recordLinePieces } from '@/common/recordLines';
import { SEASON_LAYERS } from '@/common/vocabulary';
import type { Transaction } from '@/server/db/database';
import { deleteDocuments, saveDocument } from '@/server/db/documents';
import { type FeatureRecord, featureRecordsIn } from '@/server/db/features';
import type { PublishedRegion } from '@/server/db/regions';
import { documentFromPieces, featuresDocumentName } from '@/server/document';

/** What `?season=` can be. Left out, it means both. */
const SEASON_CHOICES = [undefined, ...SEASON_LAYERS];

function featureCollection(region: PublishedRegion, features: FeatureRecord[]): Iterable<string> {
  const version = `"dataVersion":${region.dataVersion},"dataChecksum":"${region.dataChecksum}"`;
  const records = features.map((feature) => feature.record);
  return recordLinePieces(`{"type":"FeatureCollection",${version},"features":[`, records, ']}');
}

/** Writes the answers to `GET /regions/{id}/features`. */
export async function writeRegionDocuments(
  tx: Transaction,
  region: PublishedRegion,
): Promise<void> {
  const all = await featureRecordsIn(tx, region.id);
  // Side by side, because compressing is most of the work and each gets a thread for it.
  const documents = await Promise.all(
    SEASON_CHOICES.map((season) => {
      const features = season ? all.filter((feature) => feature.seasonLayer === season) : all;
      return documentFromPieces(featureCollection(region, features));
    }),
  );
  for (const [index, season] of SEASON_CHOICES.entries()) {
    await saveDocument(tx, featuresDocumentName(region.id, season), documents[index]);
  }
}

export async function deleteRegionDocuments(tx: Transaction, regionId: string): Promise<void> {
  const names = SEASON_CHOICES.map((season) => featuresDocumentName(regionId, season));
  await deleteDocuments(tx, names);
}
