import type { ReactNode } from 'react';
import { FactRow } from '@/components/layout/FactRow';
import { useServices } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { useUnits } from '@/hooks/settings/useUnits';
import type { LocationFix } from '@/services/location';
import { formatTime } from '@/utils/format/dates';
import { formatCoordinates } from '@/utils/format/phrases';
import { formatHeight } from '@/utils/format/units';

/** Coordinates to read out to a rescuer, with their time and error. A tap shares them. */
export function PositionRow({ fix }: { fix: LocationFix }): ReactNode {
  const { sharing } = useServices();
  const showToast = useToast();
  const units = useUnits();
  const error = fix.accuracyM === null ? '' : `, within ${formatHeight(fix.accuracyM, units)}`;
  const label = `My position at ${formatTime(new Date(fix.timeMs))}${error}`;
  const coordinates = formatCoordinates(fix.position);

  function share(): void {
    sharing
      .shareText(`${label}: ${coordinates}`)
      .catch(() => showToast('Your position could not be shared'));
  }

  return (
    <FactRow
      icon="crosshairs-gps"
      label={label}
      value={coordinates}
      action={{ icon: 'share-variant', onPress: share }}
    />
  );
}
