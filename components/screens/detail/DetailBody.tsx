import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/spacing';

/** The scrolling part of a sheet, under its header. */
export function DetailBody({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetScrollView
      contentContainerStyle={{
        gap: SPACE.md,
        paddingHorizontal: SPACE.lg,
        paddingTop: SPACE.xs,
        paddingBottom: bottom + SPACE.lg,
      }}
    >
      {children}
    </BottomSheetScrollView>
  );
}
