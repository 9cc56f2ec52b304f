import { lineLengthM } from '@/common/distance';
import { MeasuredLine } from '@/utils/geometry/MeasuredLine';
import { joinLegs, reversedLeg, type Stretch } from '@/utils/routing/leg';
import { climbLeftM } from '@/utils/terrain/climb';
import type { Tour } from '@/utils/tours/tour';

/** What navigation follows: a saved tour, a draft, or the way back to a trailhead. */
export type Trip = Pick<Tour, 'name' | 'sport' | 'waypoints' | 'legs' | 'heightsM'>;

/** A trip, measured so that it can tell what lies at and beyond each point along it. */
export class Course {
  readonly line: MeasuredLine;
  private readonly stretches: (Stretch & { startM: number; endM: number })[] = [];

  constructor(readonly trip: Trip) {
    this.line = new MeasuredLine(joinLegs(trip.legs).coordinates);
    for (const stretch of trip.legs.flat()) {
      const startM = this.stretches.at(-1)?.endM ?? 0;
      this.stretches.push({ ...stretch, startM, endM: startM + lineLengthM(stretch.line) });
    }
  }

  /** The same trip, from its end to its start. */
  reversed(): Course {
    const { waypoints, legs, heightsM } = this.trip;
    return new Course({
      ...this.trip,
      waypoints: waypoints.toReversed(),
      legs: legs.map(reversedLeg).toReversed(),
      heightsM: heightsM?.toReversed() ?? null,
    });
  }

  /** Null off-trail. */
  trailNameAt(alongM: number): string | null {
    return this.stretches.find(({ endM }) => alongM <= endM)?.trail?.name ?? null;
  }

  stretchesAhead(alongM: number): Stretch[] {
    const [current, ...later] = this.stretches.filter(({ endM }) => endM > alongM);
    if (current === undefined) return [];
    const line = new MeasuredLine(current.line).onwardFrom(alongM - current.startM);
    return [{ trail: current.trail, line }, ...later];
  }

  distanceLeftM(alongM: number): number {
    return Math.max(this.line.lengthM - alongM, 0);
  }

  /** Null when the trip has no heights. */
  climbLeftM(alongM: number): number | null {
    const { heightsM } = this.trip;
    if (heightsM === null) return null;
    return alongM < this.line.lengthM ? climbLeftM(heightsM, alongM / this.line.lengthM) : 0;
  }
}
