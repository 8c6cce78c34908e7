import type {ColorName} from '../theme/colors';

export const BUTTON_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'accentTint', foreground: 'accent'},
  neutral: {background: 'surfaceRaised', foreground: 'text'},
  danger: {background: 'dangerTint', foreground: 'danger'},
  header: {background: 'headerControl', foreground: 'onHeader'},
  headerPrimary: {background: 'onHeader', foreground: 'headerSelectionText'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;
