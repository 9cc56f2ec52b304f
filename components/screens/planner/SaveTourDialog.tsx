import type { ReactNode } from 'react';
import { NameDialog } from '@/components/tours/NameDialog';
import { WarningList } from '@/components/tours/WarningList';
import { useServices, useStores } from '@/context/AppContext';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import type { CheckedRoute } from '@/hooks/tours/useDraftRoute';
import type { Draft } from '@/stores/plannerStore';
import { isGrave } from '@/utils/tours/warnings';

type SaveTourDialogProps = { draft: Draft; route: CheckedRoute; onCancel(): void };

/** Asks for a name, and lists every warning first. A tour with warnings can still be saved. */
export function SaveTourDialog({ draft, route, onCancel }: SaveTourDialogProps): ReactNode {
  const { haptics } = useServices();
  const { planner, tours } = useStores();
  const openTab = useOpenTab();
  const hasGraveWarning = route.warnings.some(isGrave);

  async function save(): Promise<void> {
    await tours.getState().save(draft, route);
    haptics.play('success');
    planner.getState().close();
    openTab('Tours');
  }

  return (
    <NameDialog
      title="Save tour"
      name={draft.name}
      saveLabel={hasGraveWarning ? 'Save anyway' : 'Save'}
      opensKeyboard={!hasGraveWarning}
      onChangeName={planner.getState().setName}
      onSave={save}
      onCancel={onCancel}
    >
      <WarningList warnings={route.warnings} />
    </NameDialog>
  );
}
