import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '@/common/time';
import type { LocationAccess, LocationFix } from '@/services/location';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';

/** After the GPS has been off for this long, the user may be anywhere. */
const STALE_FIX_MS = 5 * MINUTE_MS;

const NOT_ASKED: LocationAccess = {
  permission: 'undetermined',
  canAskAgain: true,
  isApproximate: false,
  isSwitchedOn: true,
};

export type LocationStore = StoreApi<{
  access: LocationAccess;
  /** The last fix. Null before the first, while location is not allowed, and while the GPS rests. */
  fix: LocationFix | null;
  /** True once the user has waved away the prompt about the present access. */
  isPromptDismissed: boolean;
  /** Call it on a tap that needs location. It shows the system's prompt, or else our own. */
  requestAccess(): Promise<boolean>;
  dismissPrompt(): void;
  /** Keeps the GPS on, while it is allowed and the app is in front, until the result is called. */
  hold(): Unsubscribe;
  /** Switches the GPS off until location is asked for, or the user comes back to the map or the app. */
  rest(): void;
}>;

export function canLocate({ permission, isSwitchedOn }: LocationAccess): boolean {
  return permission === 'granted' && isSwitchedOn;
}

export async function createLocationStore(services: Services): Promise<LocationStore> {
  const { location, appState, clock } = services;
  let holders = 0;
  let isInForeground = true;
  let isResting = false;
  let watching: Promise<Unsubscribe | void> | null = null;

  const store: LocationStore = createStore((set, get) => ({
    access: NOT_ASKED,
    fix: null,
    isPromptDismissed: false,
    async requestAccess() {
      isResting = false;
      const { permission, canAskAgain } = get().access;
      const canPrompt = permission !== 'granted' && canAskAgain;
      await learnAccess(canPrompt ? location.requestAccess() : location.checkAccess());
      const isAllowed = canLocate(get().access);
      if (!isAllowed) set({ isPromptDismissed: false });
      return isAllowed;
    },
    dismissPrompt: () => set({ isPromptDismissed: true }),
    hold() {
      holders++;
      isResting = false;
      switchGps();
      return () => {
        holders--;
        switchGps();
      };
    },
    rest() {
      isResting = true;
      switchGps();
      // A dot that no longer moves would be taken for where the user is.
      set({ fix: null });
    },
  }));

  async function learnAccess(answer: Promise<LocationAccess>): Promise<void> {
    const access = await answer.catch(warn);
    if (!access) return;
    store.setState(({ fix }) => ({ access, fix: canLocate(access) ? fix : null }));
    switchGps();
  }

  function switchGps(): void {
    const isWanted = holders > 0 && isInForeground && !isResting;
    const isNeeded = isWanted && canLocate(store.getState().access);
    if (isNeeded && !watching) startGps();
    if (!isNeeded) stopGps();
  }

  function startGps(): void {
    const lastFixMs = store.getState().fix?.timeMs ?? Infinity;
    if (clock.now().getTime() - lastFixMs > STALE_FIX_MS) store.setState({ fix: null });

    const attempt = location
      .watch((fix) => store.setState({ fix }))
      .catch((error) => {
        warn(error);
        if (watching === attempt) watching = null;
      });
    watching = attempt;
  }

  function stopGps(): void {
    void watching?.then((stop) => stop?.());
    watching = null;
  }

  appState.onChange((isInFront) => {
    // Android also reports being in front whenever a dialog closes, which is no coming back.
    if (!isInForeground) isResting = false;
    isInForeground = isInFront;
    // The user may have been to the phone's Settings.
    if (isInFront) void learnAccess(location.checkAccess());
    else switchGps();
  });
  await learnAccess(location.checkAccess());
  return store;
}

/** The map works without location, so a fault here must not stop it. */
function warn(error: unknown): void {
  console.warn('Location is not available.', error);
}
