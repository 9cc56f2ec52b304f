import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosureBadge } from '@/components/badges/ClosureBadge';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/spacing';

export const MARKER_SIZE = 40;

type MarkerProps = {
  shape?: 'diamond' | 'disc';
  icon: IconName;
  fill: string;
  ink: string;
  isClosed?: boolean;
};

/** A map marker, drawn at the start of a row. */
export function Marker({ shape = 'disc', icon, fill, ink, isClosed }: MarkerProps): ReactNode {
  return (
    <View style={styles.marker}>
      <View style={[styles[shape], { backgroundColor: fill }]} />
      <Icon name={icon} size={20} color={ink} />
      {isClosed && (
        <View style={styles.badge}>
          <ClosureBadge size={20} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { position: 'absolute', inset: 2, borderRadius: RADIUS.pill },
  diamond: { position: 'absolute', inset: 5, borderRadius: 6, transform: [{ rotate: '45deg' }] },
  badge: { position: 'absolute', right: -SPACE.xs, bottom: -SPACE.xs },
});
