import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppText } from '@/components/text/AppText';
import { NameDialog } from '@/components/tours/NameDialog';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useSavedTourActions } from '@/hooks/tours/useSavedTourActions';
import type { Tour } from '@/utils/tours/tour';

const SHEET_HEIGHT = 340;

export function TourMenu({ tour, onClose }: { tour: Tour; onClose(): void }): ReactNode {
  const { tours } = useStores();
  const { edit, exportGpx, remove } = useSavedTourActions();
  const [newName, setNewName] = useState<string | null>(null);

  function choose(action: (tour: Tour) => void): void {
    onClose();
    action(tour);
  }

  if (newName !== null) {
    return (
      <NameDialog
        title="Rename tour"
        name={newName}
        onChangeName={setNewName}
        onSave={() => tours.getState().rename(tour.id, newName).then(onClose)}
        onCancel={onClose}
      />
    );
  }

  const row = { emphasis: 'plain', style: styles.row } as const;
  return (
    <ModalSheet title="Tour options" height={SHEET_HEIGHT} onClose={onClose}>
      <AppText muted numberOfLines={1}>
        {tour.name}
      </AppText>
      <Button {...row} icon="map-marker-path" label="Edit route" onPress={() => choose(edit)} />
      <Button {...row} icon="pencil-outline" label="Rename" onPress={() => setNewName(tour.name)} />
      <Button {...row} icon="share-variant" label="Export GPX" onPress={() => choose(exportGpx)} />
      <Button
        {...row}
        icon="trash-can-outline"
        label="Delete"
        tone="closed"
        onPress={() => choose(remove)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-start', gap: SPACE.lg, paddingHorizontal: 0 },
});
