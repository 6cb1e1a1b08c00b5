export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SCREEN_MARGIN = spacing.lg;

export const radii = { field: 12, button: 14, card: 16, sheet: 24, banner: 28, full: 999 } as const;

export const heights = { control: 52, touchTarget: 44, chip: 40, badge: 24 } as const;

export const shadows = {
  low: "0 1px 3px rgba(0, 0, 0, 0.12)",
  floating: "0 4px 14px rgba(0, 0, 0, 0.16)",
} as const;
