import { useServices, useStores } from '@/context/AppContext';
import { pickTapped } from '@/data/finder/pickTapped';
import { useToast } from '@/hooks/app/useToast';
import { type MapTap, useMapTap } from '@/hooks/map/useMapTap';

/** Opens what is tapped on the map, or a short list where the tap could mean several things. */
export function useSelectOnTap(): void {
  const { feedDatabase, selection } = useStores();
  const { haptics } = useServices();
  const toast = useToast();

  async function selectTapped(tap: MapTap): Promise<void> {
    const { ids, isOnAreas } = await pickTapped(feedDatabase, tap, tap.metresPerPoint);
    const { history, select, clear } = selection.getState();
    // Forests cover most of the map, so with a sheet open a tap on one means "never mind".
    if (ids.length === 0 || (isOnAreas && history.length > 0)) return clear();

    haptics.play('selection');
    const tappedAt = tap.position;
    if (ids.length === 1) select({ type: 'feature', featureId: ids[0], tappedAt });
    else select({ type: 'shortList', title: 'Which one?', featureIds: ids, tappedAt });
  }

  useMapTap((tap) => {
    selectTapped(tap).catch(() => toast('That could not be opened. Try again.'));
  });
}
