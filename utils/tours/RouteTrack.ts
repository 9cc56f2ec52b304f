import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { bboxOf, growBbox } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import {
  type AreaGeometry,
  type Bbox,
  type Geometry,
  isLine,
  type LineGeometry,
  partsOf,
  type Position,
} from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { LineIndex } from '@/common/lines/LineIndex';
import { endsOf, lineOf } from '@/common/lines/parts';
import { crossingsWith, ringsOf } from '@/utils/routing/crossings';
import { endsOfLeg, joinLegs, type Leg } from '@/utils/routing/leg';

/** A route that comes this close to a sno-park or a shelter passes through it. */
const AT_PLACE_M = 50;
/** A way round a closed trail must pass its mouth, and that is not crossing it. */
const TRAIL_MOUTH_M = 20;
/** An off-trail leg to a waypoint on a trail may stop a hair short of crossing it. */
const ON_TRAIL_M = 5;

/** The ground that a route covers, off-trail stretches included. */
export class RouteTrack {
  readonly bbox: Bbox;
  private readonly waypoints: Position[];
  private readonly index: LineIndex;
  private readonly usedIds: Set<string | undefined>;

  constructor(legs: Leg[]) {
    const geometry = joinLegs(legs);
    this.bbox = growBbox(bboxOf(geometry), AT_PLACE_M);
    this.waypoints = legs.flatMap(endsOfLeg);
    this.index = new LineIndex([{ geometry }]);
    this.usedIds = new Set(legs.flat().map(({ trail }) => trail?.id));
  }

  /** A quick first test, which needs no geometry. */
  comesNear(bbox: Bbox): boolean {
    return this.index.segmentsIn(growBbox(bbox, AT_PLACE_M)).length > 0;
  }

  /** Whether the route uses or crosses a line, enters an area or passes through a place. */
  touches({ id, geometry }: { id: string; geometry: Geometry }): boolean {
    if (this.usedIds.has(id)) return true;
    if (geometry.type === 'Point')
      return this.index.near(geometry.coordinates, AT_PLACE_M).length > 0;
    return isLine(geometry) ? this.crosses(geometry) : this.enters(geometry);
  }

  private crosses(line: LineGeometry): boolean {
    const nearParts = partsOf(line).filter((part) => this.comesNear(bboxOf(lineOf([part]))));
    if (nearParts.length === 0) return false;

    const mouths = looseEnds(line);
    const isPastMouths = (crossing: Position): boolean =>
      mouths.every((mouth) => distanceM(mouth, crossing) > TRAIL_MOUTH_M);
    return (
      nearParts.some((part) => crossingsWith(this.index, part).some(isPastMouths)) ||
      this.waypointsOn(lineOf(nearParts)).some(isPastMouths)
    );
  }

  private waypointsOn(line: LineGeometry): Position[] {
    const index = new LineIndex([{ geometry: line }]);
    return this.waypoints.filter((waypoint) => index.near(waypoint, ON_TRAIL_M).length > 0);
  }

  /** A route that crosses no edge of an area lies all inside it or all outside. */
  private enters(area: AreaGeometry): boolean {
    if (booleanPointInPolygon(this.waypoints[0], area)) return true;
    return ringsOf(area).some((ring) => crossingsWith(this.index, ring).length > 0);
  }
}

/** The ends at which a line does not go on in another of its parts. */
function looseEnds(line: LineGeometry): Position[] {
  const endsByPlace = groupBy(partsOf(line).flatMap(endsOf), (end) => end.join());
  return [...endsByPlace.values()].filter((ends) => ends.length === 1).flat();
}
