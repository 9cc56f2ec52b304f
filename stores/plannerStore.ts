import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import type { Services } from '@/services/services';
import { MAX_WAYPOINTS, type Plan, type Waypoint, waypointSchema } from '@/utils/tours/tour';
import {
  isFull,
  withInserted,
  withoutRepeats,
  withRemoved,
  withReordered,
  withReplaced,
} from '@/utils/tours/waypointEdits';
import { keepStored } from './keepStored';
import type { ToastStore } from './toastStore';

const draftSchema = z.object({
  /** The saved tour that is being edited, or null for a new one. */
  tourId: z.string().nullable(),
  name: z.string(),
  sport: z.enum(ACTIVITIES),
  waypoints: z.array(waypointSchema),
});
export type Draft = z.infer<typeof draftSchema>;

const keptSchema = z.object({
  /** The planner is open for as long as there is a draft. */
  draft: draftSchema.nullable(),
  /** The sport of a new tour when the filter names none. */
  lastSport: z.enum(ACTIVITIES),
});

type PlannerState = z.infer<typeof keptSchema> & {
  /** What Undo goes back to, the latest last. */
  earlierPlans: Plan[];
  /** The waypoint that the next tap on the map moves. */
  selectedIndex: number | null;
  open(draft: Draft): void;
  close(): void;
  setName(name: string): void;
  setSport(sport: Activity): void;
  select(index: number | null): void;
  add(waypoint: Waypoint): void;
  addFirst(waypoint: Waypoint): void;
  move(index: number, waypoint: Waypoint): void;
  /** Puts a new waypoint on the trail or place that it was aimed at. This is no step to undo. */
  settle(tapped: Waypoint, settled: Waypoint): void;
  reorder(from: number, to: number): void;
  remove(index: number): void;
  reverse(): void;
  undo(): void;
};
export type PlannerStore = StoreApi<PlannerState>;

/** The tour that is being drawn. It is kept on the phone, so it survives the app being killed. */
export async function createPlannerStore(
  { keyValue }: Services,
  toasts: ToastStore,
): Promise<PlannerStore> {
  const store: PlannerStore = createStore((set) => ({
    draft: null,
    lastSport: 'nordic_ski',
    earlierPlans: [],
    selectedIndex: null,
    open: (draft) => set({ draft, earlierPlans: [], selectedIndex: null }),
    close: () => set({ draft: null, earlierPlans: [], selectedIndex: null }),
    setName: (name) => set(({ draft }) => ({ draft: draft && { ...draft, name } })),
    setSport(sport) {
      change({ sport });
      set({ lastSport: sport });
    },
    select: (selectedIndex) => set({ selectedIndex }),
    add: (waypoint) => insert(waypoints().length, waypoint),
    addFirst: (waypoint) => insert(0, waypoint),
    move: (index, waypoint) => change({ waypoints: withReplaced(waypoints(), index, waypoint) }),
    settle,
    reorder: (from, to) => change({ waypoints: withReordered(waypoints(), from, to) }),
    remove: (index) => change({ waypoints: withRemoved(waypoints(), index) }),
    reverse: () => change({ waypoints: waypoints().toReversed() }),
    undo,
  }));

  function waypoints(): Waypoint[] {
    return store.getState().draft?.waypoints ?? [];
  }

  function change(changes: Partial<Plan>): void {
    const { draft, earlierPlans } = store.getState();
    if (draft === null) return;
    const changed = { ...draft, ...changes };
    store.setState({
      draft: { ...changed, waypoints: withoutRepeats(changed.waypoints) },
      earlierPlans: [...earlierPlans, { sport: draft.sport, waypoints: draft.waypoints }],
      selectedIndex: null,
    });
  }

  function insert(index: number, waypoint: Waypoint): void {
    if (isFull(waypoints())) {
      toasts.getState().show(`A tour holds up to ${MAX_WAYPOINTS} waypoints`);
      return;
    }
    change({ waypoints: withInserted(waypoints(), index, waypoint) });
  }

  function settle(tapped: Waypoint, settled: Waypoint): void {
    const all = withReplaced(waypoints(), waypoints().indexOf(tapped), settled);
    store.setState(({ draft }) => ({
      draft: draft && { ...draft, waypoints: withoutRepeats(all) },
    }));
  }

  function undo(): void {
    const { draft, earlierPlans } = store.getState();
    if (draft === null) return;
    store.setState({
      draft: { ...draft, ...earlierPlans.at(-1) },
      earlierPlans: earlierPlans.slice(0, -1),
      selectedIndex: null,
    });
  }

  await keepStored(store, { keyValue, key: 'planner', schema: keptSchema });
  return store;
}
