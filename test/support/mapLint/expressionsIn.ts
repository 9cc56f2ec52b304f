import { isExpression } from '@maplibre/maplibre-gl-style-spec';

export type Call = [operator: string, ...args: unknown[]];

export type AnyLayer = {
  id: string;
  type: string;
  filter?: unknown;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
};

/** An expression and every one inside it. A plain value holds none. */
export function expressionsIn(value: unknown): Call[] {
  if (!isExpression(value)) return [];
  const [operator, ...args] = value as Call;
  return operator === 'literal' ? [] : [value as Call, ...args.flatMap(expressionsIn)];
}

export function expressionsOf({ filter, layout, paint }: AnyLayer): Call[] {
  return [filter, ...Object.values({ ...layout, ...paint })].flatMap(expressionsIn);
}
