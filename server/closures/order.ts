import type { ClosedTo, ClosureType } from '@/common/closure';
import type { Geometry } from '@/common/geometry';
import type { SourceId } from '@/server/sources/catalog';

export const ORDER_SOURCES: SourceId[] = ['usfs-forest-orders', 'usfs-fire-closures'];

/** A decision to close an area, a route, a site or one feature. It yields one or more closures. */
export type Order = {
  id: string;
  source: SourceId | 'operator';
  /** Set when the operator closed one feature. */
  featureId: string | null;
  /** The others on that feature's ground when it was closed, which were meant to stay open. */
  sparedIds?: string[] | null;
  name: string;
  type: ClosureType;
  reason: string;
  closedTo: ClosedTo;
  url: string | null;
  geometry: Geometry;
  /** Null when the record gives none. The order then runs from when it is first published. */
  startsAt: Date | null;
  endsAt: Date | null;
};

export type DatedOrder = Order & { startsAt: Date };

/** A row that came without its shape. It stands for the stored orders whose ids start with `idStart`. */
export type ShapelessOrder = {
  idStart: string;
  /** Its dates wait for the shape too, because they are local to it. */
  withShape: (geometry: Geometry) => Order;
};

/** What the order sources hold. */
export type OrderReading = {
  drawn: Order[];
  shapeless: ShapelessOrder[];
  /** The fire closures' areas are a layer of their own, which can come empty while the others do not. */
  lacksFireAreas?: boolean;
};
