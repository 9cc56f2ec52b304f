import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Region } from '@/common/region';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { outlineMap } from '@/utils/regions/outlineMap';

const SIZE = 56;
const MAP_SIZE = SIZE - SPACE.md;

/** Where a region lies in its state. */
export function RegionOutline({ region }: { region: Region }): ReactNode {
  const { primary, surface } = useColors();
  const state = useFeed(({ about }) => about?.states.find((each) => each.state === region.state));
  const map = useMemo(
    () => state && outlineMap(state.outline, region.bbox, MAP_SIZE),
    [state, region.bbox],
  );
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: primary.soft }]}>
      {map ? (
        <Svg width={MAP_SIZE} height={MAP_SIZE}>
          <Path
            d={map.state}
            fill={surface}
            stroke={primary.strong}
            strokeOpacity={0.5}
            strokeLinejoin="round"
          />
          <Path d={map.region} fill={primary.strong} fillOpacity={0.85} />
        </Svg>
      ) : (
        <Icon name="image-filter-hdr" color={primary.strong} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
