import type { Tone } from '@/constants/colors/types';
import type { IconName } from '@/constants/icons';
import { closesLabel } from '@/utils/closures/closureWording';
import { formatCount } from '@/utils/format/numbers';
import { joinFacts } from '@/utils/format/phrases';
import { type RouteWarning, WARNING_TYPES, type WarningType } from './warnings';

type Look = { tone: Tone; icon: IconName };

const LOOKS: Record<WarningType, Look> = {
  closed: { tone: 'closed', icon: 'alert' },
  wilderness: { tone: 'caution', icon: 'pine-tree' },
  closing: { tone: 'caution', icon: 'calendar-alert' },
  vehicles: { tone: 'neutral', icon: 'car-off' },
};

/** The warnings of one type: a title, and a line for each with its name and reason. */
type WarningNotice = Look & { title: string; lines: string[] };

/** The gravest first. */
export function warningNotices(warnings: RouteWarning[], now: Date): WarningNotice[] {
  return WARNING_TYPES.flatMap((type) => {
    const ofType = warnings.filter((warning) => warning.type === type);
    if (ofType.length === 0) return [];
    const lines = ofType.map((warning) => warningLine(warning, now));
    return [{ ...LOOKS[type], title: titleOf(type, ofType), lines }];
  });
}

function titleOf(type: WarningType, warnings: RouteWarning[]): string {
  const count = warnings.length;
  const isOfOneKind = warnings.every(({ noun }) => noun === warnings[0].noun);
  const noun = isOfOneKind ? warnings[0].noun : 'place';
  switch (type) {
    case 'closed':
      return count === 1 ? `Crosses a closed ${noun}` : `Crosses ${count} closed ${noun}s`;
    case 'wilderness':
      return 'Enters Wilderness';
    case 'closing':
      return `${formatCount(count, 'closure starts', 'closures start')} within a week`;
    case 'vehicles': {
      const isWheeledOnly = warnings.every(
        ({ closure }) => closure?.closedTo === 'wheeled_vehicles',
      );
      return `No ${isWheeledOnly ? 'wheeled' : 'motor'} vehicles on ${formatCount(count, noun)}`;
    }
  }
}

function warningLine({ name, closure, timeZone }: RouteWarning, now: Date): string {
  if (closure === null) return joinFacts([name, 'Snowmobiles and bikes are not allowed']);
  const isAhead = new Date(closure.startsAt) > now;
  return joinFacts([name, isAhead && closesLabel(closure, now, timeZone), closure.reason]);
}

/** What a saved tour's card says of the closures that now stand in its way, or null. */
export function closureBadge(
  warnings: RouteWarning[],
  savedAt: string,
  now: Date,
): (Look & { label: string }) | null {
  const closed = warnings.filter(({ type }) => type === 'closed');
  const isNew = ({ closure }: RouteWarning): boolean =>
    closure !== null && new Date(closure.publishedAt) > new Date(savedAt);
  if (closed.length > 0) {
    return { ...LOOKS.closed, label: closed.some(isNew) ? 'New closure' : 'Partly closed' };
  }

  const closing = warnings.find(({ type }) => type === 'closing');
  if (!closing?.closure) return null;
  return { ...LOOKS.closing, label: closesLabel(closing.closure, now, closing.timeZone) };
}
