import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { Compass } from './controls/Compass';
import { LocateButton } from './controls/LocateButton';
import { ScaleAndCredit } from './controls/ScaleAndCredit';

type MapControlsProps = {
  /** The height of the sheet that they sit on. With none, they sit on the tab bar. */
  sheetHeight?: number;
  /** More buttons, which go above the locate button. */
  children?: ReactNode;
};

/** The scale, the data credit, the compass and the locate button. */
export function MapControls({ sheetHeight, children }: MapControlsProps): ReactNode {
  const tabBarHeight = useStore(useStores().camera, ({ screen }) => screen.bottom);
  return (
    <View style={[styles.controls, { bottom: sheetHeight ?? tabBarHeight }]}>
      <Compass />
      {children}
      <View style={styles.foot}>
        <ScaleAndCredit />
        <LocateButton sheetHeight={sheetHeight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'flex-end',
    gap: SPACE.md,
    paddingBottom: SPACE.md,
    pointerEvents: 'box-none',
  },
  foot: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
