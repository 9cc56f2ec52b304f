import type { StateOutline } from '@/common/about';
import type { Landmark } from '@/common/landmark';
import { roundPosition } from '@/common/lines/roundPosition';
import { placeLandmarks, type LandmarkInState } from '@/server/improve/context/towns';
import { stateFinder } from '@/server/improve/geometry/stateFinder';
import { landmarkTypeOf } from './landmarkType';
import { readRows, type SourceFolder, textField } from './rows';

/** The base map's towns, peaks and passes inside the three states. */
export async function readLandmarks(
  folder: SourceFolder,
  states: StateOutline[],
): Promise<Landmark[]> {
  const stateAt = stateFinder(states);
  const landmarks: LandmarkInState[] = [];
  for await (const row of readRows(folder, 'basemap')) {
    const type = landmarkTypeOf(row);
    const name = textField(row, 'name');
    if (!type || !name || row.geometry?.type !== 'Point') continue;
    const position = roundPosition(row.geometry.coordinates);
    const state = stateAt(position);
    if (state) landmarks.push({ name, type, position, state });
  }
  return placeLandmarks(landmarks);
}
