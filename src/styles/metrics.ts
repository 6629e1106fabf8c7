export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 12, tile: 16, card: 20, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_BUTTON_SIZE = 60;
/** Bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = FLOATING_BUTTON_SIZE + 2 * SPACING.lg;
export const FLOATING_SHADOW = '0 6px 16px rgba(30, 30, 30, 0.2)';
export const MOTION_DURATION_MS = 200;
