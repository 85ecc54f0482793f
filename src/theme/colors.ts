import type { BoardType } from '../domain/types';

/** Colours from the top of a gradient to its bottom, each with its offset. */
export type GradientStops = readonly (readonly [
  offset: number,
  color: string,
])[];

/** Pictures sit on light tiles in both themes, so both share these colours. */
const tileColors = {
  tile: '#FFF6D6',
  onTile: '#1A1A1A',
  onTileMuted: '#6B6455',
  tileBadge: '#FFFFFF',
  crossOut: '#D32F2F',
  boardTints: {
    schedule: { top: '#FFF8D2', bottom: '#FFE4B5' },
    waiting: { top: '#E8F3FF', bottom: '#CFE4FF' },
    feelings: { top: '#F4EEFF', bottom: '#E1D4FB' },
    scale: { top: '#E2F7F1', bottom: '#C3ECE1' },
  } satisfies Record<BoardType, { top: string; bottom: string }>,
  /** From the smallest size to the largest. Text on them is `onTile`. */
  sizeLevels: ['#F3EDFD', '#E8DDFA', '#DAC8F6', '#C9B0F1', '#B592EA'],
};

export const lightColors = {
  ...tileColors,
  background: '#FFFFFF',
  launchBackground: '#FFF176',
  adultGradient: [
    [0, '#FFF176'],
    [0.3, '#FFF9C4'],
    [1, '#FFFFFF'],
  ] as GradientStops,
  playerGradient: [
    [0, '#FFF9C4'],
    [1, '#FFFFFF'],
  ] as GradientStops,
  surface: '#FFFFFF',
  surfaceMuted: '#F2F0E8',
  /** The outline of a card. Android 8 and earlier draw no shadow. */
  surfaceBorder: 'rgba(26, 26, 26, 0.06)',
  border: '#D9D9D9',
  borderStrong: '#858585',
  text: '#1A1A1A',
  textSecondary: '#5C5C5C',
  accent: '#FFD700',
  onAccent: '#1A1A1A',
  accentSurface: '#FFF9C4',
  contrast: '#1F1E1D',
  onContrast: '#FFFFFF',
  success: '#2E7D32',
  onSuccess: '#FFFFFF',
  successText: '#1B5E20',
  successSurface: '#E4F3E6',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerSurface: '#FDECEA',
  timer: '#1769C2',
  timerTrack: '#DCEBFB',
  chart: '#7E57C2',
  chartAlternate: '#FFC400',
  track: 'rgba(26, 26, 26, 0.09)',
  halo: 'rgba(255, 255, 255, 0.55)',
  focus: '#0B57D0',
  scrim: 'rgba(0, 0, 0, 0.5)',
  cardShadow: '0px 2px 6px rgba(60, 48, 0, 0.10)',
  floatingShadow: '0px 4px 16px rgba(0, 0, 0, 0.16)',
};

export type Colors = typeof lightColors;

/** The names of the plain colours, without gradients and lists. */
export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

export const darkColors: Colors = {
  ...tileColors,
  background: '#121212',
  launchBackground: '#121212',
  adultGradient: [
    [0, '#2B2610'],
    [0.3, '#191811'],
    [1, '#121212'],
  ],
  playerGradient: [
    [0, '#1D1B11'],
    [1, '#121212'],
  ],
  surface: '#1E1E1E',
  surfaceMuted: '#2C2C2C',
  surfaceBorder: '#333333',
  border: '#444444',
  borderStrong: '#8F8F8F',
  text: '#F5F5F5',
  textSecondary: '#B5B5B5',
  accent: '#FFD700',
  onAccent: '#1A1A1A',
  accentSurface: '#38320F',
  contrast: '#F5F5F5',
  onContrast: '#1A1A1A',
  success: '#6FCF78',
  onSuccess: '#10240F',
  successText: '#A5E0AA',
  successSurface: '#18291B',
  danger: '#FF8A80',
  onDanger: '#2B0A07',
  dangerSurface: '#3A1D1B',
  timer: '#6CB2FF',
  timerTrack: '#20324A',
  chart: '#B592EA',
  chartAlternate: '#FFD700',
  track: 'rgba(255, 255, 255, 0.14)',
  halo: 'rgba(255, 255, 255, 0.07)',
  focus: '#8AB4F8',
  scrim: 'rgba(0, 0, 0, 0.7)',
  cardShadow: '0px 2px 6px rgba(0, 0, 0, 0.3)',
  floatingShadow: '0px 4px 16px rgba(0, 0, 0, 0.6)',
};
