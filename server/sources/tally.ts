import type { SourceId } from './catalog';

export type SourceTally = {
  /** Rows in the source's files. */
  read: number;
  /** How many rows were left out, by reason. */
  dropped: Record<string, number>;
  /** What an operator should look at, such as a season that cannot be read. */
  problems: string[];
};

/** What an import read and left out. A source that is absent has no entry. */
export class Tally {
  readonly sources: Partial<Record<SourceId, SourceTally>> = {};

  countRows(source: SourceId, rows: number): void {
    this.entryFor(source).read = rows;
  }

  drop(source: SourceId, reason: string): void {
    const { dropped } = this.entryFor(source);
    dropped[reason] = (dropped[reason] ?? 0) + 1;
  }

  reportProblem(source: SourceId, problem: string): void {
    this.entryFor(source).problems.push(problem);
  }

  private entryFor(source: SourceId): SourceTally {
    return (this.sources[source] ??= { read: 0, dropped: {}, problems: [] });
  }
}
