import type { FeatureProperties } from '@/common/feature';
import type { FeatureKind, SeasonLayer } from '@/common/vocabulary';

export const MAX_NOTE_LENGTH = 500;

export type SavedPlace = {
  featureId: string;
  note: string;
  savedAt: string;
  /** These four are copied from the feature, so that the place still reads when that has gone. */
  name: string;
  kind: FeatureKind;
  regionId: string;
  seasonLayer: SeasonLayer;
};

export function newSavedPlace(feature: FeatureProperties, now: Date): SavedPlace {
  const { id, name, kind, regionId, seasonLayer } = feature;
  return { featureId: id, note: '', savedAt: now.toISOString(), name, kind, regionId, seasonLayer };
}

/** In code points, since `length` would count most emoji twice. */
export function noteLength(note: string): number {
  return [...note].length;
}

/** Why a note cannot be saved, or null when it can. */
export function noteProblem(note: string): string | null {
  return noteLength(note) > MAX_NOTE_LENGTH
    ? `A note can hold up to ${MAX_NOTE_LENGTH} characters.`
    : null;
}
