import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import type { DownloadsState } from '@/stores/downloadsStore';

/** One value of the downloads store. Only `active` changes while a download moves. */
export function useDownloads<Value>(select: (downloads: DownloadsState) => Value): Value {
  return useStore(useStores().downloads, select);
}
