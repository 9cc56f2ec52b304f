import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { floatingSurface } from '@/components/layout/floatingSurface';
import type { Palette } from '@/constants/colors/types';
import { RADIUS, SPACE } from '@/constants/spacing';

type SheetLook = Pick<
  BottomSheetProps,
  'accessible' | 'backgroundStyle' | 'handleStyle' | 'handleIndicatorStyle'
>;

/** The props that make every sheet look alike. */
export function sheetLook(colors: Palette): SheetLook {
  return {
    // By default a sheet is one element to a screen reader, which hides all that it holds.
    accessible: false,
    backgroundStyle: {
      ...floatingSurface(colors),
      borderRadius: 0,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    handleStyle: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
    handleIndicatorStyle: { width: 36, backgroundColor: colors.separator },
  };
}
