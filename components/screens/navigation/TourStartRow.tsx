import type { ReactNode } from 'react';
import type { Position } from '@/common/geometry';
import { Marker } from '@/components/features/Marker';
import { PlaceRow } from '@/components/features/PlaceRow';
import { useColors } from '@/context/ThemeContext';
import { useUnits } from '@/hooks/settings/useUnits';
import { joinFacts } from '@/utils/format/phrases';
import { formatBeeline } from '@/utils/navigation/bearing';
import { positionOf, type Waypoint } from '@/utils/tours/tour';

type TourStartRowProps = { start: Waypoint; from: Position; onChoose(start: Waypoint): void };

export function TourStartRow({ start, from, onChoose }: TourStartRowProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  return (
    <PlaceRow
      marker={<Marker icon="flag" fill={colors.text} ink={colors.surface} />}
      name="Start of the tour"
      caption={joinFacts([formatBeeline(from, positionOf(start), units), start.name])}
      onPress={() => onChoose(start)}
    />
  );
}
