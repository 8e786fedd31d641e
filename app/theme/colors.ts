import {TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';

/** Colors that are drawn over art or over `brand`, and so do not change with the color scheme. */
const FIXED_COLORS = {
  transparent: 'transparent',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C9D6F0',
  onBrandAccent: '#FFCB6B',
  onBrandDivider: '#FFFFFF38',
  onBrandOutline: '#FFFFFF99',
  onDarkArt: TEXT_OVERLAY_COLORS.white.text,
  darkArtChip: '#0C1B38B8',
  darkArtMark: '#0C1B3852',
  onLightArt: TEXT_OVERLAY_COLORS.navy.text,
  lightArtChip: '#FFFFFFD6',
  sunFill: '#FFCB6B',
  backdrop: '#080E1C99',
  viewerBackground: '#000000',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#F0F4FA',
  surface: '#FFFFFF',
  text: '#0C1B38',
  textSecondary: '#55637D',
  divider: '#DCE3EE',
  /** For marks and icons only: it does not reach text contrast. */
  mutedMark: '#7F8CA5',
  accent: '#1A5FD6',
  accentMuted: '#B4CEF8',
  onAccent: '#FFFFFF',
  tint: '#EAF2FF',
  tile: '#F0F4FA',
  brand: '#142952',
  success: '#17753F',
  warning: '#8A5200',
  warningBackground: '#FFF3D6',
  danger: '#C22B2B',
  dangerBackground: '#FDECEA',
  /** For icons only. */
  sun: '#C77700',
  cloudFill: '#EAF2FF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  page: '#080E1C',
  surface: '#141D33',
  text: '#F1F5FC',
  textSecondary: '#A3B0C9',
  divider: '#29354F',
  mutedMark: '#6B7A99',
  accent: '#80B2FF',
  accentMuted: '#33528C',
  onAccent: '#0C1B38',
  tint: '#1B2F57',
  tile: '#1B2F57',
  brand: '#1D3568',
  success: '#62D394',
  warning: '#FFCB6B',
  warningBackground: '#382B10',
  danger: '#FF9088',
  dangerBackground: '#3D1B1F',
  sun: '#FFCB6B',
  cloudFill: '#8795B3',
};

export const SCHEME_COLORS: Record<ColorScheme, Colors> = {light: LIGHT_COLORS, dark: DARK_COLORS};

export const GRADIENTS = {
  /** Coldest to warmest. */
  temperatureRange: ['#4FA8EE', '#62CDB8', '#F6C453', '#F28B4B'],
  /** The five levels of the UV index, from low to extreme. */
  uvLevels: ['#62CDB8', '#F6C453', '#F28B4B', '#E2554F', '#A565DB'],
  /** Behind pictures of the Home Screen and the lock screen. */
  wallpaper: ['#7FA9EE', '#CDB4E8'],
  selectedLandmark: ['#A9D5F7', '#DCECFB'],
} as const;
