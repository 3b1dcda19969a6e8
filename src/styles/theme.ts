import type { TextStyle } from 'react-native';

/** Identical in both themes. */
const brandColors = {
  brandSurface: '#083D3B',
  illustrationBack: '#0E5551',
  illustrationFront: '#13625E',
  onBrandSurface: '#FFFFFF',
  onBrandSurfaceMuted: '#CDEDE8',
  brandGold: '#F4C25B',
  brandTeal: '#46DCCB',
  scrim: 'rgba(4, 14, 14, 0.6)',
};

const lightColors = {
  ...brandColors,
  background: '#F5F8F7',
  surface: '#FFFFFF',
  border: '#DCE5E3',
  controlBorder: '#748582',
  text: '#10201F',
  textMuted: '#52625F',
  primary: '#0B6F6B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF3EF',
  highlight: '#8A5A00',
  highlightContainer: '#FCF0D6',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE8E6',
  mapLand: '#E9EEEB',
  mapPark: '#D2E6D3',
  mapWater: '#BBDCE6',
  mapRoad: '#FFFFFF',
  mapGold: '#B57A00',
  mapGoldMuted: '#E3B95F',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...brandColors,
  background: '#0D1415',
  surface: '#162022',
  border: '#29383B',
  controlBorder: '#718583',
  text: '#EEF5F4',
  textMuted: '#A0B2B0',
  primary: '#46DCCB',
  onPrimary: '#04211F',
  primaryContainer: '#123331',
  highlight: '#F4C25B',
  highlightContainer: '#352A12',
  error: '#FF8A80',
  onError: '#2D0805',
  errorContainer: '#3A1A18',
  mapLand: '#111A1C',
  mapPark: '#13261F',
  mapWater: '#0F2C39',
  mapRoad: '#263538',
  mapGold: '#F4C25B',
  mapGoldMuted: '#A3823C',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { input: 12, card: 16, sheet: 24, pill: 999 };
export const sizes = { touchTarget: 48, button: 56, largeButton: 64 };

/** Only for elements that float over a map. */
export const floatingShadow = { boxShadow: '0 4px 16px rgba(4, 20, 19, 0.16)' };

const HEADING_FONT = 'Comfortaa-Bold';
const figure: TextStyle = { fontWeight: '700', fontVariant: ['tabular-nums'] };

export const typography = {
  title: { fontFamily: HEADING_FONT, fontSize: 27, lineHeight: 36 },
  heading: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: HEADING_FONT, fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  figure: { ...figure, fontSize: 28, lineHeight: 34 },
  figureSmall: { ...figure, fontSize: 22, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
