import type { Position } from '@/common/geometry';
import { TERRAIN_TILE_TEMPLATE, tilePath } from '@/common/tiles';
import type { Activity } from '@/common/vocabulary';
import type { Queryable } from '@/data/database/database';
import { idsClosedTo } from '@/data/database/routableTrails';
import { TILE_FOLDER } from '@/data/downloads/paths';
import type { FileService } from '@/services/files';
import { nextTurn } from '@/utils/nextTurn';
import { TrailNetwork } from '@/utils/routing/TrailNetwork';
import { endsOfLeg, isOffTrail, joinLegs, type Leg, lengthOfM, usesAny } from '@/utils/routing/leg';
import { routeLeg } from '@/utils/routing/routeLeg';
import { closuresThatStop } from '@/utils/routing/sportRules';
import { Terrain } from '@/utils/terrain/Terrain';
import { climbM } from '@/utils/terrain/climb';
import { type Plan, positionOf, type Route } from '@/utils/tours/tour';
import { trailSource } from './trailSource';

/** Far enough to get from the middle of a big sno-park to its trails. */
export const WAYPOINT_REACH_M = 300;

type RouteOptions = {
  /** How far from a trail a waypoint may lie. */
  reachM?: number;
  /** The legs of the tour that is being edited. Each is kept unless it is off-trail or has closed. */
  savedLegs?: Leg[];
};

/** Works out routes from the trails and the terrain on the phone, and remembers what it has read. */
export class Router {
  private network: TrailNetwork | null = null;
  private terrain: Terrain;
  private routedLegs = new Map<string, Leg>();
  private closedIdsBySport = new Map<Activity, Set<string>>();

  constructor(
    private readonly db: Queryable,
    private readonly files: FileService,
  ) {
    this.terrain = terrainOf(files);
  }

  /** Call it when trails change, and to give the memory back. */
  forgetAll(): void {
    this.network = null;
    this.terrain = terrainOf(this.files);
    this.forgetLegs();
  }

  /** Call it when a closure arrives, starts or ends. */
  forgetLegs(): void {
    this.routedLegs = new Map();
    this.closedIdsBySport = new Map();
  }

  /** The nearest point in reach on a trail that the sport may use, or else the position itself. */
  async snap(position: Position, reachM: number, sport: Activity): Promise<Position> {
    const network = this.networkFor(sport);
    const points = await network.inTurn(() => network.pointsNear(position, reachM));
    return points.at(0)?.position ?? position;
  }

  async legsOf({ sport, waypoints }: Plan, now: Date, options: RouteOptions = {}): Promise<Leg[]> {
    const { reachM = WAYPOINT_REACH_M, savedLegs = [] } = options;
    // Held here, so that a leg over trails that change meanwhile is forgotten with them.
    const { routedLegs } = this;
    const network = this.networkFor(sport);
    const closedIds = await this.closedIds(sport, now);
    const keptLegs = byEnds(
      savedLegs.filter((leg) => !isOffTrail(leg) && !usesAny(leg, closedIds)),
    );

    const legs: Leg[] = [];
    for (let index = 1; index < waypoints.length; index++) {
      const [from, to] = [positionOf(waypoints[index - 1]), positionOf(waypoints[index])];
      const key = [from, to, sport, reachM].join();
      let leg = keptLegs.get([from, to].join()) ?? routedLegs.get(key);
      if (leg === undefined) {
        // A long tour may need every leg afresh, as when its sport changes.
        if (index > 1) await nextTurn();
        leg = await routeLeg(network, { from, to, closedIds, reachM });
        routedLegs.set(key, leg);
      }
      legs.push(leg);
    }
    return legs;
  }

  async measure(legs: Leg[]): Promise<Route> {
    const geometry = joinLegs(legs);
    const distanceM = lengthOfM(legs.flat());
    const heightsM = await this.terrain.heightsAlongM(geometry.coordinates);
    return { legs, geometry, distanceM, heightsM, climbM: heightsM && climbM(heightsM) };
  }

  private networkFor(sport: Activity): TrailNetwork {
    if (this.network?.sport !== sport) this.network = new TrailNetwork(trailSource(this.db), sport);
    return this.network;
  }

  private async closedIds(sport: Activity, now: Date): Promise<Set<string>> {
    const { db, closedIdsBySport } = this;
    const ids =
      closedIdsBySport.get(sport) ?? (await idsClosedTo(db, closuresThatStop(sport), now));
    closedIdsBySport.set(sport, ids);
    return ids;
  }
}

function byEnds(legs: Leg[]): Map<string, Leg> {
  return new Map(legs.map((leg) => [endsOfLeg(leg).join(), leg]));
}

function terrainOf(files: FileService): Terrain {
  return new Terrain(async (address) => {
    const path = `${TILE_FOLDER}/${tilePath(TERRAIN_TILE_TEMPLATE, address)}`;
    return (await files.sizeOf(path)) === null ? null : files.read(path);
  });
}
