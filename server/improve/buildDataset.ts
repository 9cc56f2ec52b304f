import { readCurated } from '@/server/sources/curated/readCurated';
import { readLandmarks } from '@/server/sources/landmarks';
import type { SourceFolder } from '@/server/sources/rows';
import { readStates } from '@/server/sources/states';
import { linkAccess } from './access/linkAccess';
import { areaDrafts } from './areas/areaDrafts';
import { coarseOutlines, coverageOf } from './areas/coverage';
import { readAreaRows } from './areas/readAreaRows';
import { addContext } from './context/addContext';
import { applyCorrections } from './curated/applyCorrections';
import type { Dataset, KnownPlace } from './draft';
import { splitAtJunctions } from './junctions/splitAtJunctions';
import { buildPlaces } from './places/buildPlaces';
import { joinSkiAreas } from './places/joinSkiAreas';
import { inferSports } from './sports/inferSports';
import { withSnowmobileRule } from './sports/withSnowmobileRule';
import { withWildernessRule } from './sports/withWildernessRule';
import { buildLines } from './trails/buildLines';
import { withLength } from './trails/withLength';
import { withOwnCredits } from './withOwnCredits';

/** Reads the source files and improves them. The same files always give the same dataset. */
export async function buildDataset(
  folder: SourceFolder,
  onProgress: (step: string) => void,
  known: KnownPlace[] = [],
): Promise<Dataset> {
  onProgress("Reading the operator's files");
  const curated = await readCurated(folder);
  const { places: sheet, events } = curated;

  onProgress('Reading states, forests and parks');
  const states = await readStates(folder);
  const coarseStates = coarseOutlines(states);
  const coverage = coverageOf(coarseStates);
  const areaRows = await readAreaRows(folder);
  let areas = areaDrafts(areaRows, coverage, folder.tally);

  onProgress('Reading trails and roads');
  let lines = [...(await buildLines(folder, areaRows)), ...curated.trails];
  lines = withWildernessRule(lines, areas).map(withLength);

  onProgress('Reading places');
  let places = await buildPlaces(folder, { lines, areas, events, states, sheet, known });
  const knownPlaces = places.map(({ id, kind, name, geometry }) => ({ id, kind, name, geometry }));
  ({ areas, places } = joinSkiAreas(areas, places, folder.tally));

  // Corrections come first so that inference builds on them, and again last so that they win.
  lines = applyCorrections(lines, sheet);
  places = applyCorrections(places, sheet);

  onProgress('Joining trails and roads at their junctions');
  lines = splitAtJunctions(lines);

  onProgress('Working out sports, access and passes');
  const winterTrails = lines.filter((line) => line.seasonLayer === 'winter');
  const roads = lines.filter((line) => line.subkind === 'road');
  const linked = linkAccess(inferSports(winterTrails, places, roads), places);
  lines = [...linked.trails, ...lines.filter((line) => line.seasonLayer === 'summer')];
  let drafts = [...areas, ...linked.places, ...lines].map(withSnowmobileRule);

  onProgress('Adding owners, forecasts, snow stations and towns');
  const landmarks = await readLandmarks(folder, states);
  drafts = await addContext(folder, [...drafts, ...events], landmarks);
  drafts = withOwnCredits(drafts, folder.dir);

  return {
    drafts: applyCorrections(drafts, sheet),
    knownPlaces,
    landmarks,
    states: coarseStates,
    coverage,
  };
}
