import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Geometry, Position } from '@/common/geometry';
import { SPACE } from '@/constants/spacing';
import { useServices } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { useTourActions } from '@/hooks/tours/useTourActions';
import { formatCoordinates } from '@/utils/format/phrases';
import { ActionTile } from './ActionTile';

type PlaceActionsProps = {
  place: { name: string; geometry: Geometry; position: Position };
  isDrivenTo: boolean;
  /** A tile to put first. */
  children?: ReactNode;
};

export function PlaceActions({ place, isDrivenTo, children }: PlaceActionsProps): ReactNode {
  const { links, sharing } = useServices();
  const { addToTour, directionsFrom } = useTourActions();
  const toast = useToast();

  function drive(): void {
    links
      .openDrivingDirections(place.position, place.name)
      .catch(() => toast('No maps app could be opened.'));
  }

  /** Plain text gets through on one bar of signal, and any maps app reads the coordinates. */
  function share(): void {
    const coordinates = formatCoordinates(place.position);
    const text = place.name === coordinates ? coordinates : `${place.name}\n${coordinates}`;
    sharing.shareText(text).catch(() => toast('This could not be shared.'));
  }

  return (
    <View style={styles.tiles}>
      {children}
      <ActionTile
        icon="map-marker-plus-outline"
        lines={['Add to', 'tour']}
        onPress={() => addToTour(place)}
      />
      <ActionTile
        icon="directions"
        lines={['Directions', 'from here']}
        onPress={() => directionsFrom(place)}
      />
      {isDrivenTo && <ActionTile icon="car" lines={['Drive', 'here']} onPress={drive} />}
      <ActionTile icon="share-variant-outline" lines={['Share']} onPress={share} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
