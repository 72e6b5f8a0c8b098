/** Every text colour keeps a contrast of 4.5 on `page`, `card` and `field`. */
export const palette = {
  page: '#DDD1C3',
  card: '#F7F1E9',
  sheet: '#EDE3D6',
  field: '#FFFCF7',
  ink: '#1E130E',
  inkSoft: '#5A4638',
  /** Text and icons on any strong fill. */
  cream: '#F7F1E9',
  brand: '#6B3F22',
  brandDeep: '#432617',
  /** Borders of controls; too light for text. */
  outline: '#8A6C55',
  danger: '#9A2A1E',
  kept: '#25603C',
  /** X is calm, never red: an honest X earns the same points. */
  notKept: '#5A4638',
  gold: '#F2C566',

  brandWash: '#EBDFD1',
  keptWash: '#DDEADB',
  dangerWash: '#F6DFD8',
  goldWash: '#F8E7BF',
  hairline: '#E2D6C7',
  track: '#CDBDAB',
  frost: 'rgba(239, 229, 216, 0.9)',
  frostEdge: 'rgba(255, 252, 247, 0.6)',
  creamVeil: 'rgba(247, 241, 233, 0.16)',
  scrim: 'rgba(30, 19, 14, 0.5)',
  clear: 'transparent',
} as const;

export const valuePalette = {
  M: { ink: '#8A3560', wash: '#F3DFE6' },
  R: { ink: '#1F5486', wash: '#DDE7F0' },
  S: { ink: '#7A4F00', wash: '#F5E6C3' },
} as const;

export const brandGradient = [palette.brand, palette.brandDeep] as const;

export const depth = {
  resting: { boxShadow: '0 2px 8px rgba(30, 19, 14, 0.06)' },
  floating: { boxShadow: '0 8px 24px rgba(30, 19, 14, 0.16)' },
  glowing: { boxShadow: '0 6px 16px rgba(107, 63, 34, 0.3)' },
} as const;
