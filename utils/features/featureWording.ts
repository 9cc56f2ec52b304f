import type { FeatureProperties } from '@/common/feature';
import {
  ACTIVITY_LABELS,
  BUSINESS_SERVICE_LABELS,
  FACILITY_LABELS,
  KIND_LABELS,
} from '@/common/labels';
import { isAccessKind, type Subkind } from '@/common/vocabulary';
import { joinFacts } from '@/utils/format/phrases';

const SUBKIND_LABELS: Record<Subkind, string> = {
  road: 'Summer road',
  downhill_run: 'Downhill run',
  forest: 'Forest',
  wilderness: 'Wilderness',
  park: 'Park',
  ski_area: 'Ski area',
};

/** "Snowmobile, Nordic ski". */
export function listLabels<Value extends string>(
  values: Value[],
  labels: Record<Value, string>,
): string {
  return values.map((value) => labels[value]).join(', ');
}

/** What a feature is, as closely as its record allows: "Snowshoe trail", "Shelter" or "Sno-park". */
export function describeKind(feature: FeatureProperties): string {
  const { kind, subkind, activities, facilities, businessServices } = feature;
  if (feature.roadNumber) return `Forest Road ${feature.roadNumber}`;
  if (subkind) return SUBKIND_LABELS[subkind];
  if (kind === 'trail' && feature.seasonLayer === 'summer') return 'Summer trail';
  if (kind === 'trail') {
    return activities.length === 1 ? `${ACTIVITY_LABELS[activities[0]]} trail` : 'Winter trail';
  }
  if (kind === 'facility' && facilities.length === 1) return FACILITY_LABELS[facilities[0]];
  if (kind === 'business' && businessServices.length > 0) {
    return listLabels(businessServices, BUSINESS_SERVICE_LABELS);
  }
  return KIND_LABELS[kind];
}

/** A missing pass is only not listed, never free. Null where nobody would expect to need one. */
export function describePass({
  kind,
  passRequired,
  noPassNeeded,
}: FeatureProperties): string | null {
  if (passRequired !== null) return passRequired;
  if (noPassNeeded) return 'No pass needed';
  return kind === 'station' || kind === 'business' ? null : 'No pass listed';
}

/** A row's caption. The name and marker of a sno-park or trailhead already say what it is. */
export function describeForRow(feature: FeatureProperties): string {
  return joinFacts([!isAccessKind(feature.kind) && describeKind(feature), describePass(feature)]);
}

/** What it is and where, which tells two Bear Creeks apart. */
export function describeKindAndPlace(feature: FeatureProperties): string {
  return joinFacts([describeKind(feature), feature.near ? `near ${feature.near}` : feature.owner]);
}

/** "Open" beside these would be read as their opening hours, which the closures do not give. */
export function keepsOwnHours({ kind }: FeatureProperties): boolean {
  return kind === 'business' || kind === 'event';
}
