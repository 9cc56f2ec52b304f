import type { Clock } from '@/services/device';

type Timer = { dueMs: number; callback(): void };

/** Time stands still until a test moves it. */
export class FakeClock implements Clock {
  private timers = new Set<Timer>();
  private elapsedMs = 0;
  private startMs: number;

  constructor(start: Date | string = '2027-01-07T20:00:00Z') {
    this.startMs = new Date(start).getTime();
  }

  now = () => new Date(this.startMs + this.elapsedMs);

  after = (delayMs: number, callback: () => void) => {
    const timer = { dueMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Lets time pass, and runs each timer as it falls due. */
  advance(durationMs: number) {
    const endMs = this.elapsedMs + durationMs;
    for (let timer = this.nextDue(endMs); timer; timer = this.nextDue(endMs)) {
      this.timers.delete(timer);
      this.elapsedMs = timer.dueMs;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }

  /** Changes the date as a user would in the phone's Settings. No timer runs. */
  set(instant: Date | string) {
    this.startMs = new Date(instant).getTime() - this.elapsedMs;
  }

  private nextDue(byMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueMs <= byMs)
      .sort((a, b) => a.dueMs - b.dueMs)[0];
  }
}
