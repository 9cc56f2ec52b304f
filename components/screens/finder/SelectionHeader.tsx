import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SheetHeader } from '@/components/modals/SheetHeader';
import { useStores } from '@/context/AppContext';
import { isFiltering } from '@/utils/filter/filterState';

type SelectionHeaderProps = { title: string; subtitle?: string };

/** It has a Back arrow when another sheet, or the result list, lies underneath. */
export function SelectionHeader(props: SelectionHeaderProps): ReactNode {
  const stores = useStores();
  const { history, goBack, clear } = useStore(stores.selection);
  const coversResults = useStore(stores.filter, ({ filter }) => isFiltering(filter));
  return (
    <SheetHeader
      {...props}
      onBack={history.length > 1 || coversResults ? goBack : undefined}
      onClose={clear}
    />
  );
}
