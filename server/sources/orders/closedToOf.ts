import type { ClosedTo } from '@/common/closure';

const EVERYONE = /\b(area|non-?\s?motori[sz]ed|entry|all uses?|foot|fire)\b/i;
const WHEELED = /\bwheeled\b/i;
const MOTORIZED = /\b(motori[sz]ed|motor vehicles?|snowmobiles?|over-?\s?snow)\b/i;
const ON_SNOW = /\b(snowmobiles?|over-?\s?snow)\b/i;

/** No field says whom an order keeps out. It is everyone, unless its title names only vehicles. */
export function closedToOf(orderName: string): ClosedTo {
  if (EVERYONE.test(orderName)) return 'everyone';
  if (WHEELED.test(orderName) && !ON_SNOW.test(orderName)) return 'wheeled_vehicles';
  return MOTORIZED.test(orderName) ? 'motorized' : 'everyone';
}
