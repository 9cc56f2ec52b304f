import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '@/common/time';
import type { Services } from '@/services/services';

export type TimeStore = StoreApi<{
  now: Date;
  /** Reads the clock again. Call it when closures arrive: one may have started since the last tick. */
  tick(): void;
}>;

/** The time that screens show and judge closures by. It moves on the minute and on return. */
export function createTimeStore({ clock, appState }: Services): TimeStore {
  const store: TimeStore = createStore((set) => ({
    now: clock.now(),
    tick: () => set({ now: clock.now() }),
  }));
  const { tick } = store.getState();

  function tickOnTheMinute(): void {
    clock.after(MINUTE_MS - (clock.now().getTime() % MINUTE_MS), () => {
      tick();
      tickOnTheMinute();
    });
  }

  tickOnTheMinute();
  appState.onChange(tick);
  return store;
}
