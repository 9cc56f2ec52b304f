/** A last time that lies ahead shows that the clock was changed, and then nothing should wait. */
export function isDue(lastMs: number | null, intervalMs: number, now: Date): boolean {
  if (lastMs === null) return true;
  const elapsedMs = now.getTime() - lastMs;
  return elapsedMs < 0 || elapsedMs >= intervalMs;
}
