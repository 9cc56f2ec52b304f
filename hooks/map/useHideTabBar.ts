import { useLayoutEffect } from 'react';
import { useStores } from '@/context/AppContext';

/** Hides the tab bar over the map for as long as the component is mounted. */
export function useHideTabBar(): void {
  const { tabBar } = useStores();
  useLayoutEffect(() => tabBar.getState().hide(), [tabBar]);
}
