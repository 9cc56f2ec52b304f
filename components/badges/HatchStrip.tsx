import { type ReactNode, useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from '@/context/ThemeContext';

const STRIPE = 8;

/** The red and white hatch of a closed trail, as wide as its parent. */
export function HatchStrip({ height }: { height: number }): ReactNode {
  const { closureBadge, onMarker } = useColors().map;
  const patternId = useId();
  return (
    <Svg width="100%" height={height} aria-hidden>
      <Defs>
        <Pattern id={patternId} width={2 * STRIPE} height={STRIPE} patternUnits="userSpaceOnUse">
          <Rect width={2 * STRIPE} height={STRIPE} fill={onMarker} />
          <Path
            d={`M0 ${STRIPE} L${STRIPE} 0 h${STRIPE} L${STRIPE} ${STRIPE} Z`}
            fill={closureBadge}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${patternId})`} />
    </Svg>
  );
}
