import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import { ACTIVITY_ICONS, KIND_ICONS } from '@/constants/icons';
import { useColors } from '@/context/ThemeContext';
import { markerOf } from '@/utils/map/markers';
import { TRAIL_SPORTS } from '@/utils/map/strokes';
import { Marker } from './Marker';

type FeatureIconProps = { feature: FeatureProperties; isClosed?: boolean };

/** A feature's marker. A trail has none on the map, so it gets a disc in the colour of its line. */
export function FeatureIcon({ feature, isClosed }: FeatureIconProps): ReactNode {
  const { map, neutral } = useColors();
  const { kind } = feature;
  if (kind !== 'trail') {
    const { shape, icon, fill } = markerOf({ ...feature, kind });
    return (
      <Marker shape={shape} icon={icon} fill={map[fill]} ink={map.onMarker} isClosed={isClosed} />
    );
  }

  const sport = TRAIL_SPORTS.find((activity) => feature.activities.includes(activity));
  const plainIcon = feature.subkind === 'road' ? 'road-variant' : KIND_ICONS.trail;
  return (
    <Marker
      icon={sport ? ACTIVITY_ICONS[sport] : plainIcon}
      fill={neutral.soft}
      ink={sport ? map.sports[sport] : neutral.strong}
      isClosed={isClosed}
    />
  );
}
