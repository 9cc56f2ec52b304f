import { joinRecordLines } from '@/common/recordLines';
import { SEASON_LAYERS } from '@/common/vocabulary';
import type { Transaction } from '@/server/db/database';
import { deleteDocuments, saveDocument } from '@/server/db/documents';
import { type FeatureRecord, featureRecordsIn } from '@/server/db/features';
import type { PublishedRegion } from '@/server/db/regions';
import { featuresDocumentName, toDocument } from '@/server/document';

/** What `?season=` can be. Left out, it means both. */
const SEASON_CHOICES = [undefined, ...SEASON_LAYERS];

function featureCollection(region: PublishedRegion, features: FeatureRecord[]): string {
  const version = `"dataVersion":${region.dataVersion},"dataChecksum":"${region.dataChecksum}"`;
  const records = features.map((feature) => feature.record);
  return joinRecordLines(`{"type":"FeatureCollection",${version},"features":[`, records, ']}');
}

/** Writes the answers to `GET /regions/{id}/features`. */
export async function writeRegionDocuments(
  tx: Transaction,
  region: PublishedRegion,
): Promise<void> {
  const all = await featureRecordsIn(tx, region.id);
  for (const season of SEASON_CHOICES) {
    const features = season ? all.filter((feature) => feature.seasonLayer === season) : all;
    const document = await toDocument(featureCollection(region, features));
    await saveDocument(tx, featuresDocumentName(region.id, season), document);
  }
}

export async function deleteRegionDocuments(tx: Transaction, regionId: string): Promise<void> {
  const names = SEASON_CHOICES.map((season) => featuresDocumentName(regionId, season));
  await deleteDocuments(tx, names);
}
