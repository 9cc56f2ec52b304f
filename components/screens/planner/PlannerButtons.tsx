import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { useColors } from '@/context/ThemeContext';

/** With less room than this for text of normal size, the full labels would take a second row. */
const ROOM_FOR_FULL_LABELS = 350;

type PlannerButtonsProps = { hasRoute: boolean; onWaypoints(): void; onGo(): void; onSave(): void };

export function PlannerButtons({
  hasRoute,
  onWaypoints,
  onGo,
  onSave,
}: PlannerButtonsProps): ReactNode {
  const { primary } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= ROOM_FOR_FULL_LABELS;
  const waypoints = {
    label: 'Waypoints',
    icon: 'format-list-numbered',
    onPress: onWaypoints,
  } as const;

  return (
    <>
      {hasRoom ? (
        <Button {...waypoints} emphasis="soft" />
      ) : (
        <IconButton {...waypoints} color={primary.strong} />
      )}
      <Button
        label="Go"
        spokenLabel="Go without saving"
        emphasis="soft"
        disabled={!hasRoute}
        onPress={onGo}
      />
      <Button
        label={hasRoom ? 'Save tour' : 'Save'}
        spokenLabel="Save tour"
        disabled={!hasRoute}
        onPress={onSave}
        style={styles.save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1 },
});
