import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '@/common/time';
import type { Services } from '@/services/services';

const READING_TIME_MS = 4 * SECOND_MS;
/** Long enough to pull off a glove and tap Undo. */
const ACTING_TIME_MS = 8 * SECOND_MS;

type ToastAction = { label: string; onPress(): void };

export type ToastStore = StoreApi<{
  toast: { message: string; action?: ToastAction } | null;
  /** Shows a short message in place of any other. */
  show(message: string, action?: ToastAction): void;
  dismiss(): void;
}>;

export function createToastStore({ clock }: Services): ToastStore {
  return createStore((set, get) => ({
    toast: null,
    show(message, action) {
      const toast = { message, action };
      set({ toast });
      clock.after(action ? ACTING_TIME_MS : READING_TIME_MS, () => {
        if (get().toast === toast) get().dismiss();
      });
    },
    dismiss: () => set({ toast: null }),
  }));
}
