import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { toursNewestFirst } from '@/data/database/tours';
import type { Tour } from '@/utils/tours/tour';

export function useTours(): UseQueryResult<Tour[]> {
  const { tours, userDatabase } = useStores();
  const revision = useStore(tours, (state) => state.revision);
  return useQuery({
    queryKey: ['tours', revision],
    queryFn: () => toursNewestFirst(userDatabase),
    placeholderData: keepPreviousData,
  });
}
