import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LayersButton } from '@/components/map/LayersButton';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ResultSheet } from '@/components/screens/results/ResultSheet';
import { useStores } from '@/context/AppContext';
import { useSelectOnTap } from '@/hooks/finder/useSelectOnTap';
import { isFiltering } from '@/utils/filter/filterState';
import { FilterButton } from './FilterButton';
import { FinderControls } from './FinderControls';
import { SearchPill } from './SearchPill';
import { SelectionSheet } from './SelectionSheet';

/** What lies over the map while the user looks for somewhere to go. */
export function FinderOverlay(): ReactNode {
  const stores = useStores();
  const { filter, timesApplied } = useStore(stores.filter);
  const selection = useStore(stores.selection, ({ history }) => history.at(-1));
  const hasGpsDot = useStore(stores.location, ({ fix }) => fix !== null);
  const hasResults = isFiltering(filter);
  useSelectOnTap();

  return (
    <>
      <MapTopBar>
        <SearchPill />
        <FilterButton />
        <LayersButton />
      </MapTopBar>
      {!hasResults && !selection && <FinderControls />}
      {hasResults && (
        <ResultSheet
          // The list is ranked afresh on each Apply, and when the GPS first finds the phone.
          key={`${timesApplied} ${hasGpsDot}`}
          filter={filter}
          isCovered={selection !== undefined}
        />
      )}
      {selection && <SelectionSheet selection={selection} />}
    </>
  );
}
