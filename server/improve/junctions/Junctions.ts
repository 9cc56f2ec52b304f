import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { endsOf, withoutRepeatedPositions } from '@/common/lines/parts';
import type { Segment } from '@/common/lines/segments';

/** Agencies draw each line by itself, so lines that meet on the ground miss by up to this much. */
export const NEAR_MISS_M = 25;

/** A rounded position on a segment. */
export type Spot = Segment & { position: Position };

/** Where a part meets another. Across a gap, the two spots differ. */
export type Meeting = { spot: Spot; otherSpot: Spot };

/** The meetings that have been found so far, and the parts that they make. */
export class Junctions {
  private readonly meetingsByPart = new Map<Position[], Meeting[]>();

  add(meeting: Meeting): void {
    for (const part of new Set([meeting.spot.part, meeting.otherSpot.part])) {
      this.meetingsByPart.set(part, [...this.meetingsOf(part), meeting]);
    }
  }

  /** The positions on `part` at which it already meets `otherPart`. */
  between(part: Position[], otherPart: Position[]): Position[] {
    return this.meetingsOf(part).flatMap(({ spot, otherSpot }) => {
      if (spot.part === otherPart && otherSpot.part === part) return [otherSpot.position];
      if (spot.part === part && otherSpot.part === otherPart) return [spot.position];
      return [];
    });
  }

  /** The part cut at each of its junctions, and a short link across each gap at its ends. */
  piecesOf(part: Position[]): Position[][] {
    const meetings = this.meetingsOf(part);
    const cuts = meetings
      .flatMap(({ spot, otherSpot }) => [spot, otherSpot])
      .filter((spot) => spot.part === part);
    const links = meetings
      .filter(({ spot }) => spot.part === part)
      .map(({ spot, otherSpot }) => [spot.position, otherSpot.position]);
    return [...cutAt(part, cuts.sort(compareAlongPart)), ...links]
      .map(withoutRepeatedPositions)
      .filter((piece) => piece.length > 1);
  }

  private meetingsOf(part: Position[]): Meeting[] {
    return this.meetingsByPart.get(part) ?? [];
  }
}

export function endSpotsOf(part: Position[]): [Spot, Spot] {
  const [start, end] = endsOf(part);
  return [
    { part, index: 0, position: start },
    { part, index: part.length - 2, position: end },
  ];
}

/** Orders the spots of one part from its start to its end. */
export function compareAlongPart(first: Spot, second: Spot): number {
  if (first.index !== second.index) return first.index - second.index;
  const segmentStart = first.part[first.index];
  return distanceM(segmentStart, first.position) - distanceM(segmentStart, second.position);
}

function cutAt(part: Position[], cuts: Spot[]): Position[][] {
  const pieces: Position[][] = [];
  const [start, end] = endSpotsOf(part);
  let from = start;
  for (const to of [...cuts, end]) {
    const piece = part.slice(from.index, to.index + 2);
    piece[0] = from.position;
    piece[piece.length - 1] = to.position;
    pieces.push(piece);
    from = to;
  }
  return pieces;
}
