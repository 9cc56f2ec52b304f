import { DateTime } from 'luxon';
import { groupBy } from '@/common/groupBy';
import type { StoredRule } from '@/server/db/closureRules';
import type { UnstampedClosure } from '@/server/db/writeClosures';
import { type ClosedTime, closedTimes } from './closedTimes';

function toClosure(featureId: string, { key, ...time }: ClosedTime): UnstampedClosure {
  return { id: `${featureId}.${key}`, featureId, type: 'seasonal', ...time };
}

/** Thousands of roads share a few hundred seasons, so each season is worked out once. */
function seasonClosures(rules: StoredRule[], now: Date): UnstampedClosure[] {
  const alike = groupBy(rules, ({ season, timeZone }) => JSON.stringify([season, timeZone]));
  return [...alike.values()].flatMap((group) => {
    const [{ season, timeZone }] = group;
    if (!season) return [];
    const times = closedTimes(season, DateTime.fromJSDate(now, { zone: timeZone }));
    return group.flatMap(({ featureId }) => times.map((time) => toClosure(featureId, time)));
  });
}

/** A site that reopens and closes again gets a new id, which an earlier lifting does not cover. */
function siteClosure({ featureId, closedReason, closedSince }: StoredRule): UnstampedClosure[] {
  if (!closedReason || !closedSince) return [];
  const closure = toClosure(featureId, {
    key: `closed.${closedSince.getTime()}`,
    reason: closedReason,
    closedTo: 'everyone',
    startsAt: closedSince.toISOString(),
    endsAt: null,
    isUndated: true,
  });
  return [closure];
}

export function ruleClosures(rules: StoredRule[], now: Date): UnstampedClosure[] {
  return [...seasonClosures(rules, now), ...rules.flatMap(siteClosure)];
}
