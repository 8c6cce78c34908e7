const sharedColors = {
  onPrimary: '#FFFFFF',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#EEF0FF',
  headerControl: 'rgba(255, 255, 255, 0.11)',
  headerTrack: 'rgba(15, 23, 42, 0.2)',
  headerProgressTrack: 'rgba(255, 255, 255, 0.22)',
  headerSelectionText: '#3730A3',
  chart: '#6366F1',
  levelHigh: '#10B981',
  levelLow: '#F59E0B',
  levelEmpty: '#F43F5E',
  countBadge: '#E11D48',
  toast: '#020617',
  toastAction: '#A5B4FC',
};

export const lightColors = {
  ...sharedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  field: '#FFFFFF',
  text: '#0F172A',
  textMuted: '#5B6B82',
  border: '#DFE7F5',
  controlBorder: '#8494AC',
  progressTrack: '#E2E8F0',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  header: '#4F46E5',
  primary: '#4F46E5',
  accent: '#4F46E5',
  accentTint: '#EEF0FF',
  success: '#047857',
  successTint: '#E3F8EF',
  warning: '#A14A07',
  warningTint: '#FEF3D7',
  danger: '#BE123C',
  dangerTint: '#FFE8EC',
  neutral: '#5B6B82',
  neutralTint: '#F1F5F9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A foreground colour that has a matching `${tone}Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#2B3950',
  field: '#0F172A',
  text: '#F1F5F9',
  textMuted: '#9FAEC3',
  border: '#2C3B5C',
  controlBorder: '#71829C',
  progressTrack: '#334155',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  header: '#312E81',
  primary: '#5B54F0',
  accent: '#A5B4FC',
  accentTint: '#2D3266',
  success: '#34D399',
  successTint: '#143F3E',
  warning: '#FBBF24',
  warningTint: '#443922',
  danger: '#FD8A9B',
  dangerTint: '#4A2539',
  neutral: '#9FAEC3',
  neutralTint: '#2B3950',
};
