import type { ReactNode } from 'react';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { Marker } from '@/components/features/Marker';
import { PlaceRow } from '@/components/features/PlaceRow';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/context/ThemeContext';
import type { Spot } from '@/utils/search/spot';

const ICONS: Record<Spot['type'], IconName> = {
  town: 'city-variant-outline',
  peak: 'triangle',
  pass: 'image-filter-hdr',
  coordinates: 'crosshairs',
};

type SpotRowProps = { spot: Spot; from: Position; onPress(): void };

export function SpotRow({ spot, from, onPress }: SpotRowProps): ReactNode {
  const { neutral } = useColors();
  return (
    <PlaceRow
      marker={<Marker icon={ICONS[spot.type]} fill={neutral.soft} ink={neutral.strong} />}
      name={spot.name}
      caption={spot.description}
      distanceM={distanceM(from, spot.position)}
      onPress={onPress}
    />
  );
}
