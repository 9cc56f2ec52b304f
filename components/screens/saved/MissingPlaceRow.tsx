import type { ReactNode } from 'react';
import { Badge } from '@/components/badges/Badge';
import { Marker } from '@/components/features/Marker';
import { PlaceRow } from '@/components/features/PlaceRow';
import { KIND_ICONS } from '@/constants/icons';
import { useColors } from '@/context/ThemeContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import type { SavedPlace } from '@/utils/saved/savedPlace';

type MissingPlaceRowProps = { place: SavedPlace; status: 'removed' | 'notLoaded' };

/** A saved place whose feature is not on the phone. */
export function MissingPlaceRow({ place, status }: MissingPlaceRowProps): ReactNode {
  const { neutral } = useColors();
  const openTab = useOpenTab();
  const region = useFeed(({ regions }) => regions.find(({ id }) => id === place.regionId));
  const marker = <Marker icon={KIND_ICONS[place.kind]} fill={neutral.soft} ink={neutral.strong} />;

  if (status === 'removed') {
    return (
      <PlaceRow
        marker={marker}
        name={place.name}
        caption="An update removed it from the map."
        badge={<Badge tone="caution" label="No longer listed" />}
      />
    );
  }
  return (
    <PlaceRow
      marker={marker}
      name={place.name}
      caption={`Download ${region?.name ?? 'its region'} to see its status.`}
      onPress={() => openTab('Offline')}
    />
  );
}
