import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';

/** Points north while the map is turned. A tap turns it back. */
export function Compass(): ReactNode {
  const colors = useColors();
  const { camera } = useStores();
  const bearing = useStore(camera, ({ current }) => Math.round(current.bearing) % 360);
  if (bearing === 0) return null;
  return (
    <Tappable
      aria-label="Face north"
      onPress={() => camera.getState().faceNorth()}
      style={[styles.button, floatingSurface(colors)]}
    >
      <View style={[styles.needle, { transform: [{ rotate: `${-bearing}deg` }] }]}>
        <Icon name="triangle" size={12} color={colors.primary.strong} />
        <Icon name="alpha-n" size={30} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.pill },
  needle: { flex: 1, alignItems: 'center', paddingTop: SPACE.xs },
});
