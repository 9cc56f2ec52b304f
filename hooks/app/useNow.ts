import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';

/** The time, which re-renders its component on the minute. */
export function useNow(): Date {
  return useStore(useStores().time, (time) => time.now);
}
