import { useCallback } from 'react';
import type { TabRoutes } from '@/constants/routes';
import { useAppNavigation } from './useAppNavigation';

/** Shows a tab, closing any page that lies over the tabs. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true }),
    [navigation],
  );
}
