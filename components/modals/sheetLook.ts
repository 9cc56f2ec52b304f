import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { SheetGround } from './SheetGround';

/** The props that make every sheet look and sound alike. */
export const SHEET_LOOK = {
  backgroundComponent: SheetGround,
  // By default a screen reader finds one slider, named "Bottom Sheet", and nothing that it holds.
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
} satisfies Partial<BottomSheetProps>;
