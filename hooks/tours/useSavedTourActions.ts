import { useServices, useStores } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import { gpxFile } from '@/utils/tours/gpx';
import type { Tour } from '@/utils/tours/tour';

type SavedTourActions = Record<'follow' | 'edit' | 'exportGpx' | 'remove', (tour: Tour) => void>;

export function useSavedTourActions(): SavedTourActions {
  const { sharing } = useServices();
  const { navigation, planner, selection, tours } = useStores();
  const openTab = useOpenTab();
  const showToast = useToast();

  function showMap(): void {
    selection.getState().clear();
    openTab('Map');
  }

  function restore(tour: Tour): void {
    const retry = { label: 'Try again', onPress: () => restore(tour) };
    tours
      .getState()
      .restore(tour)
      .catch(() => showToast('The tour could not be brought back', retry));
  }

  return {
    follow(tour) {
      navigation.getState().start(tour);
      showMap();
    },
    edit({ id, name, sport, waypoints }) {
      const { draft, open } = planner.getState();
      if (draft?.waypoints.length) showToast('Save or discard this draft first');
      else open({ tourId: id, name, sport, waypoints });
      showMap();
    },
    exportGpx(tour) {
      sharing.shareFile(gpxFile(tour)).catch(() => showToast('The tour could not be exported'));
    },
    remove(tour) {
      tours
        .getState()
        .remove(tour.id)
        .then(
          () => showToast('Tour deleted', { label: 'Undo', onPress: () => restore(tour) }),
          () => showToast('The tour could not be deleted'),
        );
    },
  };
}
