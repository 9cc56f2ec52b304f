import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import { KIND_ICONS } from '@/constants/icons';
import { useUnits } from '@/hooks/settings/useUnits';
import { conditionsUrlOf } from '@/utils/features/conditionsUrl';
import { joinFacts } from '@/utils/format/phrases';
import { formatDistance, formatHeight } from '@/utils/format/units';
import { LinkRow } from './LinkRow';

type NearestStationRowProps = { feature: FeatureProperties; station: FeatureProperties | null };

/** The station's height and distance show how far its snow depth can be trusted for this place. */
export function NearestStationRow({ feature, station }: NearestStationRowProps): ReactNode {
  const units = useUnits();
  const url = station && conditionsUrlOf(station);
  if (!url || !feature.nearestStation) return null;

  const value = joinFacts([
    station.name.replace(/ SNOTEL$/, ''),
    station.elevationM !== undefined && formatHeight(station.elevationM, units),
    formatDistance(feature.nearestStation.distanceM, units),
  ]);
  return (
    <LinkRow
      icon={KIND_ICONS.station}
      label="Conditions at nearest snow station"
      value={value}
      url={url}
    />
  );
}
