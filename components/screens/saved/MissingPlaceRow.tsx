import type { ReactNode } from 'react';
import { Badge } from '@/components/badges/Badge';
import { Marker } from '@/components/features/Marker';
import { PlaceRow } from '@/components/features/PlaceRow';
import { KIND_ICONS } from '@/constants/icons';
import { useColors } from '@/context/ThemeContext';
import type { MissingListing } from '@/data/database/savedListings';
import { useNow } from '@/hooks/app/useNow';
import { useFeed } from '@/hooks/feed/useFeed';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import { closureStatus } from '@/utils/closures/closureStatus';
import { shortStatus } from '@/utils/closures/closureWording';

/** A saved place whose feature is not on the phone. */
export function MissingPlaceRow({ listing }: { listing: MissingListing }): ReactNode {
  const { place } = listing;
  const now = useNow();
  const { neutral } = useColors();
  const openTab = useOpenTab();
  const region = useFeed(({ regions }) => regions.find(({ id }) => id === place.regionId));
  const marker = <Marker icon={KIND_ICONS[place.kind]} fill={neutral.soft} ink={neutral.strong} />;

  if (listing.status === 'removed') {
    return (
      <PlaceRow
        marker={marker}
        name={place.name}
        caption="An update removed it from the map."
        badge={<Badge tone="caution" label="No longer listed" />}
      />
    );
  }

  // It may have been removed meanwhile, so it is never called open.
  const status = shortStatus(closureStatus(listing.closures, now), now);
  return (
    <PlaceRow
      marker={marker}
      name={place.name}
      caption={`Download ${region?.name ?? 'its region'} to see its details.`}
      badge={status.tone !== 'open' && <Badge {...status} />}
      onPress={() => openTab('Offline')}
    />
  );
}
