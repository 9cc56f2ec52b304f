/** By the numbers of `daysOpen`, in which 0 is Sunday. */
export const DAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

export function describeDaysOpen(daysOpen: number[]): string {
  const days = MONDAY_TO_SUNDAY.filter((day) => daysOpen.includes(day));
  if (days.length === 0) return 'Hours not listed';
  if (days.length === MONDAY_TO_SUNDAY.length) return 'Every day';
  return days.map((day) => DAY_LABELS[day]).join(', ');
}
