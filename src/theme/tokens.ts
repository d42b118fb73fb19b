import { Platform } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;
export const typeScale = {
  caption: 11,
  footnote: 13,
  body: 15,
  headline: 17,
  title: 20,
  display: 28,
} as const;
export const radii = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** Apple's minimum for a control that a thumb must hit. */
export const MIN_TOUCH_SIZE = 44;
/** Keeps forms and rows readable on tablets. */
export const MAX_CONTENT_WIDTH = 720;

/** `monospace` is not a font name on iOS. */
export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});
