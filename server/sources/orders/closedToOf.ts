import type { ClosedTo } from '@/common/closure';

const EVERYONE = /\b(area|non-?\s?motori[sz]ed|entry|all uses?|foot|fire)\b/i;
const WHEELED = /\bwheeled\b/i;
const MOTORIZED = /\b(motori[sz]ed|motor vehicles?|snowmobiles?|over-?\s?snow)\b/i;
const ON_SNOW = /\b(snowmobiles?|over-?\s?snow)\b/i;
/** "Snowmobile Trail 5" says what is closed, and not to whom. */
const KIND_OF_WAY = /\b(snowmobile|motori[sz]ed) (trail|route|bridge)s?\b/gi;

/** No field says whom an order keeps out. It is everyone, unless its title names only vehicles. */
export function closedToOf(orderName: string): ClosedTo {
  const title = orderName.replace(KIND_OF_WAY, '');
  if (EVERYONE.test(title)) return 'everyone';
  if (WHEELED.test(title) && !ON_SNOW.test(title)) return 'wheeled_vehicles';
  return MOTORIZED.test(title) ? 'motorized' : 'everyone';
}
