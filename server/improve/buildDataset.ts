import type { SourceFolder } from '@/server/sources/rows';
import { readStates } from '@/server/sources/states';
import { areaDrafts } from './areas/areaDrafts';
import { coarseOutlines, coverageOf } from './areas/coverage';
import { readAreaRows } from './areas/readAreaRows';
import type { Dataset } from './draft';
import { splitAtJunctions } from './junctions/splitAtJunctions';
import { buildLines } from './trails/buildLines';
import { withLength } from './trails/withLength';

/** Reads the source files and improves them. The same files always give the same dataset. */
export async function buildDataset(
  folder: SourceFolder,
  onProgress: (step: string) => void,
): Promise<Dataset> {
  onProgress('Reading states, forests and parks');
  const states = coarseOutlines(await readStates(folder));
  const coverage = coverageOf(states);
  const areaRows = await readAreaRows(folder);
  const areas = areaDrafts(areaRows, coverage, folder.tally);

  onProgress('Reading trails and roads');
  let lines = await buildLines(folder, areaRows);

  onProgress('Joining trails and roads at their junctions');
  lines = splitAtJunctions(lines.map(withLength));

  return { drafts: [...areas, ...lines], landmarks: [], states, coverage };
}
