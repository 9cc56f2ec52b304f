import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import type { RoadsToSearch } from '@/hooks/finder/useRoadsToSearch';

/** Says how far the search reaches, so that a road which it cannot see is not taken to be open. */
export function RoadsNote({ roads }: { roads: RoadsToSearch | null }): ReactNode {
  const { caution, mutedText } = useColors();
  const color = roads?.status === 'missing' ? caution.strong : mutedText;
  return (
    <AppText variant="caption" role="status" color={color} style={styles.note}>
      {roads ? describeReach(roads) : 'To find a road or summer trail, first move the map to it.'}
    </AppText>
  );
}

function describeReach({ regionName, status }: RoadsToSearch): string {
  const roads = `roads and summer trails of ${regionName}`;
  switch (status) {
    case 'fetching':
      return `Fetching the ${roads}…`;
    case 'onPhone':
      return `Includes the ${roads}, but no highways. For roads elsewhere, first move the map there.`;
    case 'missing':
      return `The ${roads} are not on this phone. Finding them needs a connection.`;
  }
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACE.lg, textAlign: 'center' },
});
