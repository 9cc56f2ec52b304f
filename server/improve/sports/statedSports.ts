import { ACTIVITIES, type Activity, type GroomingType } from '@/common/vocabulary';
import type { WayRow } from '@/server/sources/wayRow';

/** Riders call a snowmobile a sled, so "2160 SLED" is no sledding hill. */
const SPORT_WORDS: [RegExp, Activity][] = [
  [/\bSNOW?MO|\bS\.MOBILE|\bSM LOOP|\d SLED$/i, 'snowmobile'],
  [/\b(NORDIC|SKI|XC|X-COUNTRY|CROSS.COUNTRY|SKATE|CLASSIC)\b/i, 'nordic_ski'],
  [/\bSNOW ?SHO[EW]/i, 'snowshoe'],
  [/\bFAT ?(BIKE|TIRE)/i, 'fat_bike'],
  [/\b(SLEDDING|TUBING|SLED HILL)\b/i, 'sledding'],
  [/\b(DOG ?SLED|SLED ?DOG|MUSHING|DOG (UN)?GROOMED)/i, 'dog_sled'],
];

/** The sports that a snow trail's own fields, name or number give. */
export function statedSports(way: WayRow): Activity[] {
  const sports = new Set(way.activities);
  // A piste's tags are exact, and its name may be anything: "Snowshoe Hare" is a downhill run.
  const isTagged = way.source === 'osm' && sports.size > 0;
  if (!isTagged) for (const sport of sportsInName(way.name)) sports.add(sport);
  if (sports.size === 0 && /\bXC\b/i.test(way.number ?? '')) sports.add('nordic_ski');
  if (way.snowmobileRule === 'allowed') sports.add('snowmobile');
  if (way.snowmobileRule === 'prohibited') sports.delete('snowmobile');
  return ACTIVITIES.filter((activity) => sports.has(activity));
}

export function sportsInName(name: string | null): Activity[] {
  return SPORT_WORDS.filter(([words]) => words.test(name ?? '')).map(([, sport]) => sport);
}

export function groomingInName(name: string | null): GroomingType | null {
  const isSkate = /\bSKATE\b/i.test(name ?? '');
  const isClassic = /\bCLASSIC\b/i.test(name ?? '');
  if (isSkate && isClassic) return 'multi';
  if (isSkate) return 'groomed_skate';
  if (isClassic) return 'groomed_classic';
  return /\bUNGROOMED\b/i.test(name ?? '') ? 'ungroomed' : null;
}
