import type { StateOutline } from '@/common/about';
import { isArea } from '@/common/geometry';
import { STATES } from '@/common/vocabulary';
import { readRows, type SourceFolder, textField } from './rows';

/** The outlines of the three states, in the Census Bureau's full detail. */
export async function readStates(folder: SourceFolder): Promise<StateOutline[]> {
  const states: StateOutline[] = [];
  for await (const row of readRows(folder, 'census-states')) {
    const state = STATES.find((code) => code === textField(row, 'stusab'));
    if (!state) {
      folder.tally.drop('census-states', 'another state');
    } else if (!row.geometry || !isArea(row.geometry)) {
      folder.tally.drop('census-states', 'no outline');
    } else {
      states.push({ state, outline: row.geometry });
    }
  }
  return states;
}
