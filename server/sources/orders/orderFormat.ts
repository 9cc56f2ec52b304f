import type { ClosureType } from '@/common/closure';
import type { SourceId } from '@/server/sources/catalog';
import type { SourceRow } from '@/server/sources/rows';

/** What one row of an order source says, in words common to all of them. Dates are as published. */
export type OrderRow = {
  /** Shared by the rows of one order. */
  number: string | null;
  name: string;
  description: string | null;
  type: ClosureType;
  url: string | null;
  starts: string | null;
  ends: string | null;
  rescinded: string | null;
};

export type OrderFormat = {
  source: SourceId;
  /** Why the row closes nothing, or null when it does close something. */
  reasonToDrop: (row: SourceRow) => string | null;
  read: (row: SourceRow) => OrderRow;
};
