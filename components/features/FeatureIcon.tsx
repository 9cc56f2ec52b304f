import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import {
  ACTIVITY_ICONS,
  BUSINESS_SERVICE_ICONS,
  FACILITY_ICONS,
  type IconName,
  KIND_ICONS,
} from '@/constants/icons';
import { useColors } from '@/context/ThemeContext';
import { Marker } from './Marker';

type FeatureIconProps = { feature: FeatureProperties; isClosed?: boolean };

/** A feature's marker. A trail has none on the map, so it gets a disc in the colour of its line. */
export function FeatureIcon({ feature, isClosed }: FeatureIconProps): ReactNode {
  const { map, neutral } = useColors();
  const { kind, activities } = feature;
  const shared = { icon: iconOf(feature), isClosed };

  if (kind === 'trail') {
    const ink = activities.length > 0 ? map.sports[activities[0]] : neutral.strong;
    return <Marker {...shared} fill={neutral.soft} ink={ink} />;
  }
  if (kind === 'snopark' || kind === 'trailhead') {
    const fill = activities.includes('snowmobile') ? map.orangeBlaze : map.blueBlaze;
    return <Marker {...shared} shape="diamond" fill={fill} ink={map.onMarker} />;
  }
  return <Marker {...shared} fill={map[kind]} ink={map.onMarker} />;
}

function iconOf({
  kind,
  subkind,
  activities,
  facilities,
  businessServices,
}: FeatureProperties): IconName {
  const [activity] = activities;
  const [facility] = facilities;
  const [service] = businessServices;
  if (subkind === 'road') return 'road-variant';
  if ((kind === 'trail' || kind === 'area') && activity) return ACTIVITY_ICONS[activity];
  if (kind === 'facility' && facility) return FACILITY_ICONS[facility];
  if (kind === 'business' && service) return BUSINESS_SERVICE_ICONS[service];
  return KIND_ICONS[kind];
}
