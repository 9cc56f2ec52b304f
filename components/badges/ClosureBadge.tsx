import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useColors } from '@/context/ThemeContext';

/** The no-entry disc that marks a closure on the map. */
export function ClosureBadge({ size }: { size: number }): ReactNode {
  const { closureBadge, onMarker } = useColors().map;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle cx={12} cy={12} r={11} fill={closureBadge} stroke={onMarker} strokeWidth={2} />
      <Rect x={6.5} y={10.5} width={11} height={3} rx={1} fill={onMarker} />
    </Svg>
  );
}
