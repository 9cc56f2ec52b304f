import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type DialogProps = {
  title: string;
  message?: string;
  confirm: { label: string; onPress(): void; isDestructive?: boolean; disabled?: boolean };
  cancelLabel?: string;
  onCancel(): void;
  /** A field or other content under the message. It stays clear of the keyboard. */
  children?: ReactNode;
};

/** A question over the app. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerStyle={styles.centre}
        >
          <Card style={styles.dialog}>
            <AppText variant="sheetTitle" role="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText muted>{message}</AppText>}
            {children}
            <View style={styles.buttons}>
              <Button
                label={cancelLabel}
                emphasis="soft"
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                label={confirm.label}
                tone={confirm.isDestructive ? 'closed' : 'primary'}
                disabled={confirm.disabled}
                onPress={confirm.onPress}
                style={styles.button}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: { width: '100%', maxWidth: 420, gap: SPACE.md, borderRadius: RADIUS.sheet },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
