import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Tappable } from '@/components/buttons/Tappable';
import { AppText } from '@/components/text/AppText';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';
import { useUnits } from '@/hooks/settings/useUnits';
import { metresPerPoint } from '@/utils/map/cameraMath';
import { scaleBar } from '@/utils/map/scaleBar';

const CREDIT = '© OpenStreetMap, USFS and others';

/** Like the map's own labels, these keep their size. About repeats the credit at any size. */
const SCALE_TYPE = { fontSize: 12, lineHeight: 14 };
const CREDIT_TYPE = { fontSize: 10, lineHeight: 12 };

/** The scale over a short credit. A tap opens the full list of sources. */
export function ScaleAndCredit(): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  const units = useUnits();
  const { label, width } = useStore(
    useStores().camera,
    useShallow(({ current }) => scaleBar(metresPerPoint(current), units)),
  );
  return (
    <Tappable
      aria-label={`Scale ${label}. Map data ${CREDIT}`}
      onPress={() => navigation.navigate('About')}
      style={styles.target}
    >
      <View style={styles.plate}>
        <View style={[styles.ground, { backgroundColor: colors.map.ground }]} />
        <View style={styles.scale}>
          <View style={[styles.bar, { width, borderColor: colors.text }]} />
          <AppText variant="captionStrong" allowFontScaling={false} style={SCALE_TYPE}>
            {label}
          </AppText>
        </View>
        <AppText muted allowFontScaling={false} style={CREDIT_TYPE}>
          {CREDIT}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'flex-end' },
  plate: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs / 2 },
  ground: { position: 'absolute', inset: 0, borderRadius: SPACE.xs, opacity: 0.8 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
