import type { Position } from '@/common/geometry';
import { roundPosition } from '@/common/lines/roundPosition';
import type { SourceId } from './catalog';
import { readRows, type SourceFolder, type SourceRow, textField } from './rows';

export type NamedPoint = {
  name: string;
  position: Position;
  /** The text of these fields, a line each. Empty when none has any. */
  text: (...fields: string[]) => string;
};

/** The rows of a list of places. One with no name or no position is counted as dropped. */
export async function readNamedPoints(
  folder: SourceFolder,
  source: SourceId,
  nameField: string,
): Promise<NamedPoint[]> {
  const points: NamedPoint[] = [];
  for await (const row of readRows(folder, source)) {
    const name = textField(row, nameField);
    const position = positionOf(row);
    if (name === null) folder.tally.drop(source, 'no name');
    else if (position === null) folder.tally.drop(source, 'no position');
    else points.push({ name, position, text: (...fields) => textOf(row, fields) });
  }
  return points;
}

function textOf(row: SourceRow, fields: string[]): string {
  return fields.flatMap((field) => textField(row, field) ?? []).join('\n');
}

function positionOf(row: SourceRow): Position | null {
  if (row.geometry?.type === 'Point') return roundPosition(row.geometry.coordinates);
  // The two fields are sometimes swapped. In the Northwest the longitude is the negative one.
  const degrees = [Number(row.fields.longitude), Number(row.fields.latitude)];
  const [lon, lat] = [Math.min(...degrees), Math.max(...degrees)];
  return lon < 0 && lat > 0 ? roundPosition([lon, lat]) : null;
}
