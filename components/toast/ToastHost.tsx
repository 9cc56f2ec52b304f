import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Tappable } from '@/components/buttons/Tappable';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TAB_BAR_HEIGHT, TOUCH_TARGET } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';

/** Shows the current toast above the tab bar. */
export function ToastHost(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { toast, dismiss } = useStore(useStores().toasts);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (toast === null) return null;
  const { message, action } = toast;
  const bottom = insets.bottom + TAB_BAR_HEIGHT + SPACE.lg;

  function act(): void {
    dismiss();
    action?.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { bottom, backgroundColor: colors.inverse }]}>
      <AppText variant="bodyStrong" color={colors.onInverse} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable onPress={act} style={styles.action}>
          <AppText variant="rowTitle" color={colors.actionOnInverse}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
