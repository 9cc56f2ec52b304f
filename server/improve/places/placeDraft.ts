import type { PointGeometry } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';
import type { GroomingBySport } from '@/server/improve/prose/grooming';

/** What the record of a sno-park or winter trailhead says of the trails around it. */
export type LotFacts = {
  speaksOfSnowmobileTrails: boolean;
  /** Set when the list gives it snowmobiling, while its prose names only other sports. */
  hasDoubtfulSnowmobiling?: boolean;
  /** Sports that the lot must not gain from a trail that passes by. */
  ruledOut: Activity[];
  grooming: GroomingBySport;
};

export type PlaceDraft = Draft<PointGeometry> & { lot?: LotFacts };
