import type { Closure } from '@/common/closure';
import type { FeatureProperties } from '@/common/feature';
import type { Position } from '@/common/geometry';

/** What a row shows of a feature: its closures, and one position in place of its geometry. */
export type FeatureSummary = FeatureProperties & { position: Position; closures: Closure[] };
