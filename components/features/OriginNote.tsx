import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import type { Origin } from '@/hooks/map/useOrigin';

/** The foot of a list that shows distances. */
export function OriginNote({ origin }: { origin: Origin }): ReactNode {
  return (
    <AppText variant="caption" muted style={styles.note}>
      Distances are straight lines from {origin.isGps ? 'you' : 'the centre of the map'}.
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACE.sm, textAlign: 'center' },
});
