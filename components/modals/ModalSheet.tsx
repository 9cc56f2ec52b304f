import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useBackPress } from '@/hooks/screens/useBackPress';
import { Grabber } from './Grabber';
import { OverApp } from './ModalSheetHost';
import { SheetHeader } from './SheetHeader';
import { SHEET_LOOK } from './sheetLook';

type ModalSheetProps = {
  title: string;
  /** In points, or as a share of the screen below the status bar. */
  height?: number | `${number}%`;
  onClose(): void;
  /** Stays in place under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A sheet over the whole dimmed app. It is open for as long as it is mounted. */
export function ModalSheet({
  title,
  height = '100%',
  onClose,
  footer,
  children,
}: ModalSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const snapPoints = useMemo(() => [height], [height]);

  useEffect(() => sheet.current?.present(), []);
  useBackPress(onClose);

  // The sheet also reports when it has slid away after unmounting, by when another may be open.
  function closeIfMounted(): void {
    if (sheet.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      stackBehavior="push"
      topInset={insets.top + SPACE.lg}
      containerComponent={OverApp}
      backdropComponent={Scrim}
      handleComponent={Grabber}
      onDismiss={closeIfMounted}
      {...SHEET_LOOK}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <SheetHeader title={title} onClose={onClose} />
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          {children}
        </BottomSheetScrollView>
        {footer && <View style={[styles.footer, { borderColor: colors.separator }]}>{footer}</View>}
      </View>
    </BottomSheetModal>
  );
}

/** Hidden from screen readers: their tap lands on its middle, where the sheet is. They have Close. */
function Scrim({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.scrim}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, { backgroundColor: colors.scrim }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  sheet: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1 },
});
