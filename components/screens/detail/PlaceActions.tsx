import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feature } from '@/common/feature';
import type { Position } from '@/common/geometry';
import { SPACE } from '@/constants/spacing';
import { useServices } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { useTourActions } from '@/hooks/tours/useTourActions';
import { ActionTile } from './ActionTile';

type PlaceActionsProps = {
  place: Pick<Feature, 'name' | 'geometry'>;
  /** Adds "Drive here". */
  driveTo?: Position;
  /** A tile to put first. */
  children?: ReactNode;
};

export function PlaceActions({ place, driveTo, children }: PlaceActionsProps): ReactNode {
  const { links } = useServices();
  const { addToTour, directionsFrom } = useTourActions();
  const toast = useToast();

  function drive(destination: Position): void {
    links
      .openDrivingDirections(destination, place.name)
      .catch(() => toast('No maps app could be opened.'));
  }

  return (
    <View style={styles.tiles}>
      {children}
      <ActionTile
        icon="map-marker-plus-outline"
        label="Add to tour"
        onPress={() => addToTour(place)}
      />
      <ActionTile
        icon="directions"
        label="Directions from here"
        onPress={() => directionsFrom(place)}
      />
      {driveTo && <ActionTile icon="car" label="Drive here" onPress={() => drive(driveTo)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
