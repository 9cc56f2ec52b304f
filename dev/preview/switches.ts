import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Position } from '@/common/geometry';
import type { Fault } from '@/dev/feed/faults';

export type Switches = {
  airplaneMode: boolean;
  feedFault: Fault;
  location: 'ask' | 'granted' | 'approximate' | 'denied' | 'off';
  position: Position;
  freeMb: number;
  /** The phone's text size. It is read when the page loads. */
  textScale: number;
};

const BEND: Position = [-121.3153, 44.0582];

/** The state of the pretended phone. It outlasts a reload, as a phone's outlasts a relaunch. */
export const switches = createStore<Switches>()(
  persist(
    (): Switches => ({
      airplaneMode: false,
      feedFault: 'none',
      location: 'ask',
      position: BEND,
      freeMb: 18_400,
      textScale: 1,
    }),
    { name: 'preview-switches' },
  ),
);
