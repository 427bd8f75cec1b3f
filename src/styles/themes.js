import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { FONT_FAMILY } from './tokens';

const SHARED_PALETTE = {
  brand: '#0B6B45',
  onBrand: '#FAF0CF',
  alert: '#F5C542',
  onAlert: '#2A2000',
  vehicle: '#17211C',
  staleVehicle: '#7D8781',
  onVehicle: '#FFFFFF',
  backdrop: 'rgba(8, 12, 10, 0.55)',
};

const LIGHT_PALETTE = {
  background: '#F6F5F0',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceVariant: '#E5E4DC',
  onSurface: '#17211C',
  onSurfaceVariant: '#5A665F',
  outline: '#858F88',
  outlineVariant: '#E5E4DC',
  primary: '#0B6B45',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF1E6',
  warning: '#735200',
  warningContainer: '#FCEFC7',
  error: '#A3231B',
  errorContainer: '#FBE3E0',
  banner: '#27322C',
  onBanner: '#FFFFFF',
  star: '#C98700',
  mapLand: '#E1EAD9',
  mapRoad: '#FFFFFF',
  mapWater: '#C9DFE8',
};

const DARK_PALETTE = {
  background: '#101613',
  surface: '#1B2420',
  surfaceRaised: '#33413A',
  surfaceVariant: '#222D28',
  onSurface: '#EDF2EE',
  onSurfaceVariant: '#A3B0A8',
  outline: '#75837B',
  outlineVariant: '#2C3832',
  primary: '#6FD6A3',
  onPrimary: '#06281A',
  primaryContainer: '#173A2B',
  warning: '#F3D17A',
  warningContainer: '#3D3110',
  error: '#FFB0A8',
  errorContainer: '#4A1D19',
  banner: '#33413A',
  onBanner: '#EDF2EE',
  star: '#F5C542',
  mapLand: '#1B2420',
  mapRoad: '#33413A',
  mapWater: '#0E171B',
};

function createTheme(paperTheme, palette) {
  return {
    ...paperTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: {
      ...paperTheme.colors,
      ...SHARED_PALETTE,
      ...palette,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);
