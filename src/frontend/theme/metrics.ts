export const gap = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 40, xxl: 64 } as const;

export const corner = {
  small: 8,
  control: 12,
  card: 16,
  hero: 22,
  sheet: 24,
  dock: 28,
  round: 999,
} as const;

export const frame = {
  header: 64,
  dock: 68,
  dockButton: 64,
  control: 48,
  target: 44,
  /** Content stops growing here on tablets and computers. */
  column: 640,
  entryColumn: 440,
  /** Below this width the page's sides shrink from 24 to 16. */
  narrow: 360,
} as const;

export const motion = { quick: 150, normal: 200, slow: 350, pressScale: 0.97 } as const;
