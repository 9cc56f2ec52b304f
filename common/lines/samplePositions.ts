import { distanceM } from '@/common/distance';
import { type LineGeometry, partsOf, type Position } from '@/common/geometry';
import { totalLengthM } from './parts';
import { alongSegment } from './segments';

/** Positions spread evenly along a line, so that each stands for an equal share of its length. */
export function samplePositions(line: LineGeometry, count: number): Position[] {
  const stepM = totalLengthM(line) / count;
  const samples: Position[] = [];
  let toNextSampleM = stepM / 2;
  for (const part of partsOf(line)) {
    for (let index = 0; index < part.length - 1; index++) {
      const segmentM = distanceM(part[index], part[index + 1]);
      while (toNextSampleM < segmentM) {
        samples.push(alongSegment({ part, index }, toNextSampleM / segmentM));
        toNextSampleM += stepM;
      }
      toNextSampleM -= segmentM;
    }
  }
  return samples;
}
