export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {badge: 8, field: 12, button: 16, card: 20, sheet: 28, pill: 999} as const;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.05)',
  floating: '0 4px 24px rgba(15, 23, 42, 0.18)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** The height of buttons and text fields. */
export const CONTROL_HEIGHT = 52;
