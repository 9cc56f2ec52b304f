import { type ReactNode, useMemo } from 'react';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';
import type { Activity } from '@/common/vocabulary';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import type { LineString } from '@/utils/routing/leg';
import { shapePoints, svgPoints } from '@/utils/tours/sketches';

const SIDE = 80;
const MARGIN = SPACE.md;

/** A thumbnail of a route in the colour of its sport, with a dot at its start. */
export function RouteShape({ route, sport }: { route: LineString; sport: Activity }): ReactNode {
  const colors = useColors();
  const shape = useMemo(() => shapePoints(route, SIDE - 2 * MARGIN), [route]);
  const [start] = shape;

  return (
    <Svg width={SIDE} height={SIDE} aria-hidden>
      <Rect width={SIDE} height={SIDE} rx={RADIUS.button} fill={colors.background} />
      <G
        transform={`translate(${MARGIN} ${MARGIN})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Polyline points={svgPoints(shape)} stroke={colors.map.sports[sport]} strokeWidth={2.5} />
        <Circle
          cx={start.x}
          cy={start.y}
          r={4.5}
          fill={colors.text}
          stroke={colors.background}
          strokeWidth={1.5}
        />
      </G>
    </Svg>
  );
}
