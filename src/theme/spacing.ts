export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export type Space = keyof typeof space;

export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const layout = {
  gutter: 20,
  maxWidth: 600,
  touch: 44,
  overlap: 32,
  /** Excludes the bottom safe-area inset. */
  tabBarHeight: 60,
} as const;
