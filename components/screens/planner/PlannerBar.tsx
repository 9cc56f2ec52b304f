import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/buttons/IconButton';
import { MapTopBar } from '@/components/map/MapTopBar';
import { Dialog } from '@/components/modals/Dialog';
import { useStores } from '@/context/AppContext';
import { useBackPress } from '@/hooks/screens/useBackPress';
import { useLeavePlanner } from '@/hooks/tours/useLeavePlanner';
import type { Draft } from '@/stores/plannerStore';
import { SportButton } from './SportButton';

export function PlannerBar({ draft }: { draft: Draft }): ReactNode {
  const { earlierPlans, undo, close } = useStore(useStores().planner);
  const { isAsking, leave, stay } = useLeavePlanner(draft);
  const isNew = draft.tourId === null;
  useBackPress(leave);

  return (
    <MapTopBar>
      <IconButton floating icon="close" label="Close planner" onPress={leave} />
      <SportButton sport={draft.sport} />
      <IconButton
        floating
        icon="undo"
        label="Undo"
        disabled={earlierPlans.length === 0}
        onPress={undo}
      />
      {isAsking && (
        <Dialog
          title={isNew ? 'Discard this tour?' : 'Discard your changes?'}
          message={isNew ? 'It has not been saved.' : 'The tour stays as it was last saved.'}
          cancelLabel="Keep planning"
          confirm={{ label: 'Discard', isDestructive: true, onPress: close }}
          onCancel={stay}
        />
      )}
    </MapTopBar>
  );
}
