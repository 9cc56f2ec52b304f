import type { Role } from './names';

/** Kilometres along the valley's highway, and to the left of it. */
export type PlanPoint = [number, number];

/** The three areas share this plan. Each turns and bends it in its own way. */
export const SPOTS = {
  highPeak: [-1, 9],
  skiPeak: [-7, 3.2],
  butte: [5, -6],
  pass: [-11, 0],
  lake: [-1.5, -2.8],
  town: [8.5, 0],
  nordicLot: [0, 0.12],
  snowmobileLot: [3, -0.12],
  trailhead: [-3.2, 0.12],
  snowPlay: [5.6, 0.15],
  shelter: [0.3, 3.2],
  cabin: [1, -5],
  station: [1.2, 4.4],
  skiArea: [-6.8, 1.8],
  rink: [8.2, 0.6],
  lodge: [7.6, 0.2],
  cafe: [8.9, 0.2],
  gearShop: [9.3, -0.2],
  fuel: [8, -0.2],
} satisfies Partial<Record<Role, PlanPoint>>;

const { nordicLot, snowmobileLot, trailhead, shelter, cabin, fuel } = SPOTS;
const EAST_FORK: PlanPoint = [1.7, 1.7];
const WEST_FORK: PlanPoint = [-1.3, 1.6];
export const SOUTH_FORK: PlanPoint = [3, -2.6];
const LIFT_TOP: PlanPoint = [-7, 3];
const LIFT_FOOT: PlanPoint = [-6.6, 0.6];

/** The points that each line curves through. Lines meet where they share one. */
export const ROUTES = {
  multiTrail: [nordicLot, [1.2, 0.7], EAST_FORK, [1.4, 2.7], shelter],
  classicTrail: [nordicLot, [-0.9, 0.7], WEST_FORK, [-0.7, 2.6], shelter],
  skateTrail: [WEST_FORK, [-0.4, 1.4], [0.2, 1.9], [0.9, 1.5], EAST_FORK],
  ungroomedTrail: [shelter, [-0.3, 4.2], [0.4, 5.2], [0.1, 6.2], [0.6, 7.2]],
  snowshoeTrail: [trailhead, [-3.5, 1.5], [-2.8, 2.9], [-1.3, 3.6], shelter],
  fatBikeTrail: [EAST_FORK, [3, 1.1], [4.4, 1.9], [3.2, 2.7], EAST_FORK],
  dogSledTrail: [trailhead, [-4.2, -1.6], [-6, -2.4], [-5.8, -0.9], trailhead],
  lakeTrail: [
    snowmobileLot,
    SOUTH_FORK,
    cabin,
    [-2.8, -4.3],
    [-2.6, -1.4],
    [0.6, -1.6],
    SOUTH_FORK,
  ],
  butteTrail: [SOUTH_FORK, [6.4, -4], [7, -7.4], [3.4, -7.8], cabin],
  townTrail: [SOUTH_FORK, [4.6, -1.7], [6, -1.9], [7.3, -1.2], fuel],
  easyRun: [LIFT_TOP, [-6.1, 2.5], [-5.9, 1.5], LIFT_FOOT],
  steepRun: [LIFT_TOP, [-7.3, 2.2], [-7.1, 1.3], LIFT_FOOT],
  summerTrail: [trailhead, [-4.4, 2], [-4, 5], [-2.8, 7], SPOTS.highPeak],
  openRoad: [SPOTS.town, [8.6, 2], [6.8, 3.6], [5.4, 5.6], [3.4, 6]],
  seasonalRoad: [SPOTS.pass, [-9.4, -2.6], [-7, -5.2], [-3, -6.8], cabin],
} satisfies Partial<Record<Role, PlanPoint[]>>;

export const LIFT: PlanPoint[] = [LIFT_FOOT, LIFT_TOP];
export const HIGHWAY: PlanPoint[] = [[-24, 0], SPOTS.pass, [0, 0], SPOTS.town, [24, 0]];
export const RIVER: PlanPoint[] = [SPOTS.lake, [1, -2.3], [4.5, -0.9], [10, -1], [24, -0.5]];
