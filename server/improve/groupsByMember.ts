/** Turns "each group has these members" round, into a function that gives a member's groups. */
export function groupsByMember<Group, Member>(
  groups: Group[],
  membersOf: (group: Group) => Member[],
): (member: Member) => Group[] {
  const found = new Map<Member, Group[]>();
  const groupsOf = (member: Member): Group[] => found.get(member) ?? [];
  for (const group of groups) {
    for (const member of new Set(membersOf(group))) found.set(member, [...groupsOf(member), group]);
  }
  return groupsOf;
}
