import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { type SavedListing, savedListings } from '@/data/database/savedListings';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';

export function useSavedListings(): UseQueryResult<SavedListing[]> {
  const places = useStore(useStores().savedPlaces, (saved) => saved.places);
  return useFeedQuery(['savedListings', places], (db) => savedListings(db, places), {
    keepsPrevious: true,
  });
}
