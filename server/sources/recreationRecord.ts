import type { Position } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';

/** What a list files a record under. Its name often knows better. */
export type ListedAs =
  | 'snopark'
  | 'snow_play'
  | 'trailhead'
  | 'ski_area'
  | 'rental_cabin'
  | 'resort'
  | 'campground'
  | 'overview'
  | 'other';

/** A row of either of the Forest Service's two lists of places. Absent text is empty. */
export type RecreationRecord = {
  source: 'usfs-sites' | 'usfs-recreation-areas';
  name: string;
  position: Position;
  listedAs: ListedAs;
  listedSports: Activity[];
  descriptionHtml: string;
  feesHtml: string;
  /** Restrictions and hours. */
  rulesHtml: string;
  /** What the restroom and service fields say, a line each. */
  amenities: string;
  /** Such as "Year-round" or "Mid-June to October". */
  openSeason: string;
  chargesFee: boolean;
  forestName: string;
  webPage: string;
  statusNote?: string;
  closedReason?: string;
};
