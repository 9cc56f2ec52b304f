/** Sorts items into groups, so that each item is in the same group as all its neighbours. */
export function connectedGroups<Item>(
  items: Item[],
  neighboursOf: (item: Item) => Item[],
): Item[][] {
  const groups: Item[][] = [];
  const ungrouped = new Set(items);
  for (const first of items) {
    if (!ungrouped.delete(first)) continue;
    const group = [first];
    // The loop also visits the members that it adds.
    for (const member of group) {
      for (const neighbour of neighboursOf(member)) {
        if (ungrouped.delete(neighbour)) group.push(neighbour);
      }
    }
    groups.push(group);
  }
  return groups;
}
