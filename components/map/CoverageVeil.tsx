import { type ReactNode, useMemo } from 'react';
import { useFeed } from '@/hooks/feed/useFeed';
import { useMapOverlay } from '@/hooks/map/useMapOverlay';
import { BEYOND_COVERAGE, landBeyond } from '@/utils/map/features/coverage';

export function CoverageVeil(): ReactNode {
  const coverage = useFeed(({ about }) => about?.coverage);
  const beyond = useMemo(() => (coverage ? landBeyond(coverage) : null), [coverage]);
  useMapOverlay(BEYOND_COVERAGE, beyond);
  return null;
}
