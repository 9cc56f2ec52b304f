import { createStore } from 'zustand/vanilla';
import type { KeepAwakeReason } from '@/services/device';

type Effects = {
  keepAwake: KeepAwakeReason[];
  gpsWatchers: number;
  haptics: string[];
  openedLinks: string[];
  sharedTexts: string[];
  settingsOpened: string[];
};

/** What the app has done that a phone would show and a browser cannot. */
export const effects = createStore<Effects>(() => ({
  keepAwake: [],
  gpsWatchers: 0,
  haptics: [],
  openedLinks: [],
  sharedTexts: [],
  settingsOpened: [],
}));

export function record(
  list: 'haptics' | 'openedLinks' | 'sharedTexts' | 'settingsOpened',
  entry: string,
): void {
  effects.setState((state) => ({ [list]: [...state[list], entry] }));
}
