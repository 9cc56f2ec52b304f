import {
  ACTIVITY_LABELS,
  BUSINESS_SERVICE_LABELS,
  FACILITY_LABELS,
  GROOMING_LABELS,
  KIND_LABELS,
} from '@/common/labels';
import { BUSINESS_SERVICES, FACILITIES } from '@/common/vocabulary';
import type { MapPalette } from '@/constants/colors/types';
import { type AreaLook, areaLooks } from './features/areas';
import { type MarkedPlace, type MarkerLook, markerOf } from './markers';
import {
  SUMMER_DASHES,
  groomedColors,
  type Grooming,
  sportColor,
  STROKES,
  TRAIL_SPORTS,
} from './strokes';

export type LineSample = { color: string; width: number; centre?: number; dashes?: number[] };

export type Sample =
  | { type: 'line'; line: LineSample }
  | { type: 'hatch'; height: number }
  | { type: 'area'; area: AreaLook }
  | { type: 'marker'; marker: MarkerLook }
  | { type: 'badge' }
  | { type: 'noWheels' };

type Entry = Sample & { label: string };
type LegendSection = { title: string; entries: Entry[] };

/** What the map's symbols mean, from the definitions that its layers use. */
export function legendOf(map: MapPalette): LegendSection[] {
  return [
    { title: 'Colour shows the sport', entries: sportEntries(map) },
    { title: 'Line shows the grooming', entries: strokeEntries(map) },
    { title: 'Closures', entries: CLOSURE_ENTRIES },
    { title: 'Places', entries: PLACE_ENTRIES },
    { title: 'Areas', entries: areaEntries(map) },
  ];
}

function line(label: string, sample: LineSample): Entry {
  return { label, type: 'line', line: sample };
}

function sportEntries(map: MapPalette): Entry[] {
  const labels = { ...ACTIVITY_LABELS, other: 'Alpine or not stated' };
  return [...TRAIL_SPORTS, 'other' as const].map((sport) =>
    line(labels[sport], { ...STROKES.not_stated, color: sportColor(sport, map) }),
  );
}

function strokeEntries(map: MapPalette): Entry[] {
  const labels = { ...GROOMING_LABELS, not_stated: 'Grooming not stated' };
  const winter = (Object.keys(STROKES) as Grooming[]).map((grooming) => {
    const color = groomedColors(map)[grooming] ?? sportColor('other', map);
    return line(labels[grooming], { ...STROKES[grooming], color });
  });
  const summer = { color: map.summerLine, width: 0.65 };
  return [
    ...winter,
    line('Summer road', { ...summer, dashes: SUMMER_DASHES.road }),
    line('Summer trail', { ...summer, dashes: SUMMER_DASHES.trail }),
  ];
}

const CLOSURE_ENTRIES: Entry[] = [
  { label: 'Emergency closure', type: 'hatch', height: 8 },
  { label: 'Seasonal closure', type: 'hatch', height: 3 },
  { label: 'Closed here', type: 'badge' },
  { label: 'No wheeled vehicles', type: 'noWheels' },
];

function place(label: string, example: MarkedPlace): Entry {
  return { label, type: 'marker', marker: markerOf(example) };
}

const PLACE_ENTRIES: Entry[] = [
  place(KIND_LABELS.snopark, { kind: 'snopark' }),
  place('Snowmobile start', { kind: 'snopark', activities: ['snowmobile'] }),
  place(KIND_LABELS.trailhead, { kind: 'trailhead' }),
  place('Summer trailhead', { kind: 'trailhead', seasonLayer: 'summer' }),
  place('Ski area', { kind: 'area', activities: ['alpine_ski'] }),
  place('Sled hill', { kind: 'area', activities: ['sledding'] }),
  place('Ice rink', { kind: 'area', activities: ['ice_skate'] }),
  place(KIND_LABELS.station, { kind: 'station' }),
  place(KIND_LABELS.event, { kind: 'event' }),
  ...FACILITIES.map((it) => place(FACILITY_LABELS[it], { kind: 'facility', facilities: [it] })),
  ...BUSINESS_SERVICES.map((it) =>
    place(BUSINESS_SERVICE_LABELS[it], { kind: 'business', businessServices: [it] }),
  ),
];

function areaEntries(map: MapPalette): Entry[] {
  const looks = areaLooks(map);
  return [
    { label: 'National forest', type: 'area', area: looks.forest },
    { label: 'Wilderness', type: 'area', area: looks.wilderness },
    { label: 'Park', type: 'area', area: looks.park },
    { label: 'Ski area boundary', type: 'area', area: looks.ski_area },
  ];
}
