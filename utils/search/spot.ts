import { z } from 'zod';
import { type Position, positionSchema } from '@/common/geometry';
import type { Landmark } from '@/common/landmark';
import { formatCoordinates, joinFacts } from '@/utils/format/phrases';

/** A town, a peak, a pass or typed coordinates: somewhere to look, with no record behind it. */
export const spotSchema = z.object({
  type: z.enum(['town', 'peak', 'pass', 'coordinates']),
  name: z.string(),
  description: z.string(),
  position: positionSchema,
});
export type Spot = z.infer<typeof spotSchema>;

const LANDMARK_LABELS: Record<Landmark['type'], string> = {
  city: 'City',
  town: 'Town',
  village: 'Town',
  hamlet: 'Community',
  peak: 'Peak',
  pass: 'Mountain pass',
};

export function spotOfLandmark({ type: landmarkType, name, where, position }: Landmark): Spot {
  const type = landmarkType === 'peak' || landmarkType === 'pass' ? landmarkType : 'town';
  return { type, name, description: joinFacts([LANDMARK_LABELS[landmarkType], where]), position };
}

export function spotAt(position: Position): Spot {
  return {
    type: 'coordinates',
    name: formatCoordinates(position),
    description: 'Coordinates',
    position,
  };
}
