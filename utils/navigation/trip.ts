import type { Tour } from '@/utils/tours/tour';

/** What navigation follows: a saved tour, a draft, or the way back to a trailhead. */
export type Trip = Pick<Tour, 'name' | 'sport' | 'waypoints' | 'legs' | 'heightsM'>;
