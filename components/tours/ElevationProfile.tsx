import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useUnits } from '@/hooks/settings/useUnits';
import { formatHeight } from '@/utils/format/units';
import { profilePoints, svgPoints } from '@/utils/tours/sketches';

const HEIGHT = 56;
const LINE_WIDTH = 2;
/** Some ground shows under the lowest point. */
const SKYLINE_HEIGHT = HEIGHT - 10;

/** The ups and downs of a route from start to end, beside its highest and lowest points. */
export function ElevationProfile({ heightsM }: { heightsM: number[] }): ReactNode {
  const { primary } = useColors();
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const skyline = useMemo(
    () => svgPoints(profilePoints(heightsM, { width, height: SKYLINE_HEIGHT })),
    [heightsM, width],
  );
  const highest = formatHeight(Math.max(...heightsM), units);
  const lowest = formatHeight(Math.min(...heightsM), units);

  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile, from ${lowest} to ${highest}`}
      style={styles.profile}
    >
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT} viewBox={`0 ${-LINE_WIDTH} ${width} ${HEIGHT}`}>
          <Polygon points={`0,${HEIGHT} ${skyline} ${width},${HEIGHT}`} fill={primary.soft} />
          <Polyline
            points={skyline}
            fill="none"
            stroke={primary.strong}
            strokeWidth={LINE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.heights}>
        <AppText variant="caption" muted>
          {highest}
        </AppText>
        <AppText variant="caption" muted>
          {lowest}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', gap: SPACE.sm },
  chart: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  heights: { alignItems: 'flex-end', justifyContent: 'space-between' },
});
