import { bboxOf } from '@/common/bbox';
import { type Bbox, partsOf } from '@/common/geometry';
import { endsOf, lineOf } from '@/common/lines/parts';
import { connectedGroups } from '@/server/improve/connectedGroups';
import type { LineDraft } from '@/server/improve/draft';
import { groupsByMember } from '@/server/improve/groupsByMember';

/** Groups lines that are split at their junctions into the networks that they form by themselves. */
export function networksOf(lines: LineDraft[]): LineDraft[][] {
  return connectedGroups(lines, neighboursAmong(lines));
}

export function networkLengthM(network: LineDraft[]): number {
  return network.reduce((totalM, line) => totalM + (line.lengthM ?? 0), 0);
}

export function networkBbox(network: LineDraft[]): Bbox {
  return bboxOf(lineOf(network.flatMap((line) => partsOf(line.geometry))));
}

/** Tells which of the lines share a junction with a line. */
export function neighboursAmong(lines: LineDraft[]): (line: LineDraft) => LineDraft[] {
  const linesAt = groupsByMember(lines, junctionsOf);
  return (line) => junctionsOf(line).flatMap(linesAt);
}

/** As text, which is equal where positions are. */
function junctionsOf(line: LineDraft): string[] {
  return partsOf(line.geometry).flatMap(endsOf).map(String);
}
