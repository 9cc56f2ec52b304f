import type { Closure } from '@/common/closure';
import type { FeatureProperties } from '@/common/feature';
import type { Bbox } from '@/common/geometry';

/** What a row shows of a feature: all but its geometry, with its closures. */
export type FeatureSummary = FeatureProperties & { bbox: Bbox; closures: Closure[] };
