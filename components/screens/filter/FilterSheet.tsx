import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/buttons/Button';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { NO_FILTER } from '@/utils/filter/filterState';
import { FilterGroups } from './FilterGroups';
import { LiveCount } from './LiveCount';

/** Edits a draft, so that closing without Apply changes nothing. */
export function FilterSheet({ onClose }: { onClose(): void }): ReactNode {
  const stores = useStores();
  const { filter, apply } = useStore(stores.filter);
  const [draft, setDraft] = useState(filter);

  function applyDraft(): void {
    apply(draft);
    stores.selection.getState().clear();
    onClose();
  }

  const footer = (
    <View style={styles.footer}>
      <LiveCount filter={draft} />
      <Button label="Clear" emphasis="soft" onPress={() => setDraft(NO_FILTER)} />
      <Button label="Apply" onPress={applyDraft} style={styles.apply} />
    </View>
  );
  return (
    <ModalSheet title="Filters" footer={footer} onClose={onClose}>
      <FilterGroups
        filter={draft}
        onChange={(changes) => setDraft((before) => ({ ...before, ...changes }))}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  apply: { flexGrow: 1 },
});
