import { bboxOf } from '@/common/bbox';
import { BoxIndex } from '@/common/lines/BoxIndex';
import { samplePositions } from '@/common/lines/samplePositions';
import type { Activity } from '@/common/vocabulary';
import type { LineDraft } from '@/server/improve/draft';
import { networkLengthM } from '@/server/improve/junctions/networks';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';

/** The start, middle and end of a long trail each have their own nearest lots. */
const SAMPLES_PER_TRAIL = 3;

/** Connected trails of one sport, and the lots from which that sport gets to them. */
export class SportNetwork {
  readonly lengthM: number;
  readonly needsPassAtEveryLot: boolean;
  private readonly trailBoxes: BoxIndex<LineDraft>;
  private readonly lotBoxes: BoxIndex<PlaceDraft>;

  constructor(
    /** Null for trails whose sport is unknown. */
    readonly sport: Activity | null,
    readonly trails: LineDraft[],
    readonly lots: PlaceDraft[],
  ) {
    this.lengthM = networkLengthM(trails);
    this.needsPassAtEveryLot = lots.every((lot) => lot.passRequired !== null);
    this.trailBoxes = new BoxIndex(trails, (trail) => bboxOf(trail.geometry));
    this.lotBoxes = new BoxIndex(lots, (lot) => bboxOf(lot.geometry));
  }

  /** A short list that holds the nearest trails, in no exact order. */
  trailsAround(lot: PlaceDraft, count: number): LineDraft[] {
    return this.trailBoxes.nearest(lot.geometry.coordinates, count);
  }

  /** A short list that holds the nearest lots, in no exact order. */
  lotsAround(trail: LineDraft, count: number): PlaceDraft[] {
    const samples = samplePositions(trail.geometry, SAMPLES_PER_TRAIL);
    return samples.flatMap((position) => this.lotBoxes.nearest(position, count));
  }
}
