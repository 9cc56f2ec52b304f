import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import type { Services } from '@/services/services';
import { isSamePlace, MAX_WAYPOINTS, type Waypoint, waypointSchema } from '@/utils/tours/tour';
import {
  isFull,
  withInserted,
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

/** What Undo takes back. */
type Plan = Pick<Draft, 'sport' | 'waypoints'>;

type PlannerState = z.infer<typeof keptSchema> & {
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
    reorder: (from, to) => change({ waypoints: withReordered(waypoints(), from, to) }),
    remove: (index) => change({ waypoints: withRemoved(waypoints(), index) }),
    reverse: () => change({ waypoints: waypoints().toReversed() }),
    undo,
  }));

  function waypoints(): Waypoint[] {
    return store.getState().draft?.waypoints ?? [];
  }

  function change(plan: Partial<Plan>): void {
    const { draft, earlierPlans } = store.getState();
    if (draft === null) return;
    store.setState({
      draft: { ...draft, ...plan },
      earlierPlans: [...earlierPlans, { sport: draft.sport, waypoints: draft.waypoints }],
      selectedIndex: null,
    });
  }

  function insert(index: number, waypoint: Waypoint): void {
    const neighbours = waypoints().slice(Math.max(index - 1, 0), index + 1);
    if (neighbours.some((neighbour) => isSamePlace(neighbour, waypoint))) return;
    if (isFull(waypoints())) {
      toasts.getState().show(`A tour holds up to ${MAX_WAYPOINTS} waypoints`);
      return;
    }
    change({ waypoints: withInserted(waypoints(), index, waypoint) });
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
