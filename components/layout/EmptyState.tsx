import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** The next thing to do. */
  action?: { label: string; onPress(): void };
};

const BLAZE_SIZE = 64;

/** Stands where a list or a sheet has nothing to show, under an icon on a trail blaze. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { primary } = useColors();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        <View style={[styles.blaze, { backgroundColor: primary.soft }]} />
        <Icon name={icon} size={36} color={primary.strong} />
      </View>
      <AppText variant="sheetTitle" style={styles.centred}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText muted style={styles.centred}>
          {message}
        </AppText>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  emblem: {
    width: BLAZE_SIZE,
    height: BLAZE_SIZE,
    margin: SPACE.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  blaze: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.button,
    transform: [{ rotate: '45deg' }],
  },
  centred: { textAlign: 'center' },
  action: { marginTop: SPACE.md },
});
