import type { Link } from '@/common/feature';
import { type AreaGeometry, isArea } from '@/common/geometry';
import { tidyArea } from '@/server/improve/geometry/tidyArea';
import { webUrl } from '@/server/improve/text/links';
import { readRows, type SourceFolder, textField } from './rows';

const SOURCE = 'avalanche-zones';

export type AvalancheZone = { geometry: AreaGeometry; forecast: Link };

export async function readAvalancheZones(folder: SourceFolder): Promise<AvalancheZone[]> {
  const zones: AvalancheZone[] = [];
  for await (const row of readRows(folder, SOURCE)) {
    const geometry = row.geometry && isArea(row.geometry) ? tidyArea(row.geometry) : null;
    const url = webUrl(textField(row, 'link') ?? textField(row, 'center_link') ?? '');
    const name = textField(row, 'name') ?? 'Avalanche forecast';
    if (!geometry) folder.tally.drop(SOURCE, 'no outline');
    else if (!url) folder.tally.drop(SOURCE, 'no link to a forecast');
    else zones.push({ geometry, forecast: { label: labelOf(name, url), url, type: 'avalanche' } });
  }
  return zones;
}

/** A few zones have no forecaster, and link to what visitors have reported. */
function labelOf(zoneName: string, url: string): string {
  return /\/observations\b/i.test(url) ? `${zoneName} (observations only)` : zoneName;
}
