import { type ExtractState, useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import type { ToastStore } from '@/stores/toastStore';

export function useToast(): ExtractState<ToastStore>['show'] {
  return useStore(useStores().toasts, (toasts) => toasts.show);
}
