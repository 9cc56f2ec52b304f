import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Position } from '@/common/geometry';
import { IconButton } from '@/components/buttons/IconButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { Card } from '@/components/layout/Card';
import { SwipeToDelete } from '@/components/layout/SwipeToDelete';
import { AppText } from '@/components/text/AppText';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import type { SavedListing } from '@/data/database/savedListings';
import { ListedPlaceRow } from './ListedPlaceRow';
import { MissingPlaceRow } from './MissingPlaceRow';

type SavedPlaceCardProps = { listing: SavedListing; from: Position; onEditNote(): void };

export function SavedPlaceCard({ listing, from, onEditNote }: SavedPlaceCardProps): ReactNode {
  const colors = useColors();
  const remove = useStore(useStores().savedPlaces, (saved) => saved.remove);
  const { place } = listing;
  return (
    <SwipeToDelete onDelete={() => remove(place)}>
      <Card style={styles.card}>
        {listing.status === 'listed' ? (
          <ListedPlaceRow summary={listing.summary} from={from} />
        ) : (
          <MissingPlaceRow listing={listing} />
        )}
        <View style={[styles.foot, { borderColor: colors.separator }]}>
          <Tappable accessibilityHint="Edits your note" onPress={onEditNote} style={styles.note}>
            <Icon name="pencil-outline" size={20} color={colors.primary.strong} />
            <AppText
              color={place.note ? colors.text : colors.primary.strong}
              numberOfLines={4}
              style={styles.noteText}
            >
              {place.note || 'Add a note'}
            </AppText>
          </Tappable>
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${place.name}`}
            color={colors.mutedText}
            onPress={() => remove(place)}
          />
        </View>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: SPACE.md },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACE.md,
    paddingRight: SPACE.xs,
    borderTopWidth: 1,
  },
  note: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  noteText: { flex: 1 },
});
