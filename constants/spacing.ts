/** A 4 pt grid. `lg` is the screen's margin. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { button: 14, card: 16, sheet: 24, pill: 999 } as const;

/** Large enough for a gloved thumb. */
export const TOUCH_TARGET = 48;

/** Without the phone's own bottom inset. */
export const TAB_BAR_HEIGHT = 56;
