import type { ReactNode } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { ClosureBadge } from '@/components/badges/ClosureBadge';
import { HatchStrip } from '@/components/badges/HatchStrip';
import { Marker, MARKER_SIZE } from '@/components/features/Marker';
import { useColors } from '@/context/ThemeContext';
import type { AreaLook } from '@/utils/map/features/areas';
import type { LineSample, Sample } from '@/utils/map/legend';

const SIZE = MARKER_SIZE;
/** The width of a thin trail, close up. */
const THIN = 2.6;

export function LegendSample({ sample }: { sample: Sample }): ReactNode {
  const { map } = useColors();
  switch (sample.type) {
    case 'line':
      return <LineSwatch {...sample.line} />;
    case 'area':
      return <AreaSwatch {...sample.area} />;
    case 'hatch':
      return <HatchStrip height={sample.height} />;
    case 'badge':
      return <ClosureBadge size={24} />;
    case 'noWheels':
      return <Marker icon="car-off" fill={map.onMarker} ink={map.closureBadge} />;
    case 'marker':
      return <Marker {...sample.marker} fill={map[sample.marker.fill]} ink={map.onMarker} />;
  }
}

function LineSwatch({ color, width, centre = 0, dashes }: LineSample): ReactNode {
  const { map } = useColors();
  const across = { x1: 3, x2: SIZE - 3, y1: SIZE / 2, y2: SIZE / 2 };
  const isDotted = dashes !== undefined && dashes[0] < 1;
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Line
        {...across}
        stroke={color}
        strokeWidth={width * THIN}
        strokeLinecap={isDotted ? 'round' : 'butt'}
        strokeDasharray={dashes?.map((length) => length * width * THIN)}
      />
      {centre > 0 && <Line {...across} stroke={map.casing} strokeWidth={centre * THIN} />}
    </Svg>
  );
}

function AreaSwatch({ color, fillOpacity, edgeOpacity }: AreaLook): ReactNode {
  const { map } = useColors();
  const patch = { x: 3, y: 8, width: SIZE - 6, height: SIZE - 16, rx: 4 };
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Rect {...patch} fill={map.ground} />
      <Rect
        {...patch}
        fill={color}
        fillOpacity={fillOpacity}
        stroke={color}
        strokeOpacity={edgeOpacity}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
