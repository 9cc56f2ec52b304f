type Identified = { id: string };

export function findById<Item extends Identified>(items: Item[], id: string): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Gives the same list back when it lacks the id, so that a store's readers see no change. */
export function withoutId<Item extends Identified>(items: Item[], id: string): Item[] {
  return findById(items, id) ? items.filter((item) => item.id !== id) : items;
}
