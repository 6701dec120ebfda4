export const SPACING = { gutter: 20, cardGap: 14, rowGap: 10, cardPadding: 16 } as const;

export const RADII = { image: 12, input: 14, row: 16, card: 20, sheet: 24, tabBar: 28, round: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const FADE_DURATION_MS = 200;
