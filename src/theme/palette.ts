export type ColorSchemeName = 'dark' | 'light';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  fill: string;
  /** Has a contrast of at least 4.5 on `background`, on `surface` and on `tint` over either. */
  text: string;
  /** `fill` at 16%. */
  tint: string;
  /** `fill` at 55%. */
  outline: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  scheme: ColorSchemeName;
  background: string;
  surface: string;
  /** Placed over a blur. */
  translucentSurface: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
  textOnFill: string;
  backdrop: string;
}

function createTone(fill: string, text: string): ToneColors {
  return { fill, text, tint: `${fill}29`, outline: `${fill}8c` };
}

export const PALETTES: Record<ColorSchemeName, Palette> = {
  dark: {
    scheme: 'dark',
    background: '#1b1330',
    surface: '#241a3d',
    translucentSurface: 'rgba(36,26,61,0.86)',
    border: 'rgba(255,255,255,0.09)',
    textPrimary: '#fff6e9',
    textSecondary: 'rgba(255,246,233,0.72)',
    textOnFill: '#241933',
    backdrop: 'rgba(8,4,18,0.66)',
    primary: createTone('#ff3e7f', '#ff8ab2'),
    success: createTone('#2fe6b8', '#2fe6b8'),
    warning: createTone('#ffd23f', '#ffd23f'),
    danger: createTone('#ff5a5a', '#ff8080'),
    neutral: createTone('#a79fbd', '#d5cfe2'),
  },
  light: {
    scheme: 'light',
    background: '#fdf8f0',
    surface: '#ffffff',
    translucentSurface: 'rgba(255,255,255,0.88)',
    border: 'rgba(36,25,51,0.10)',
    textPrimary: '#241933',
    textSecondary: 'rgba(36,25,51,0.72)',
    textOnFill: '#241933',
    backdrop: 'rgba(36,25,51,0.5)',
    primary: createTone('#ff3e7f', '#ad2754'),
    success: createTone('#2fe6b8', '#0b7059'),
    warning: createTone('#ffd23f', '#7f5f07'),
    danger: createTone('#ff5a5a', '#b22f2f'),
    neutral: createTone('#a79fbd', '#544a68'),
  },
};
