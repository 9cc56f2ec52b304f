import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import type { Hint } from '@/stores/hintsStore';

/** A hint shows until it is dismissed, and never while Detail or a tour leaves little of the map. */
export function useHint(hint: Hint): { isWanted: boolean; onDismiss(): void } {
  const { hints, tabBar } = useStores();
  const { dismissed, dismiss } = useStore(hints);
  const isBrowsing = useStore(tabBar, ({ hiders }) => hiders === 0);
  return { isWanted: isBrowsing && !dismissed.includes(hint), onDismiss: () => dismiss(hint) };
}
