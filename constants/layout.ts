export const SCREEN_PADDING = 16;
/** Without the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 60;
/** The height that the copy bar or a toast covers above the tab bar, with its margin. */
export const FLOATING_BAR_INSET = 80;
export const NOMINAL_HOUR_HEIGHT = 52;
