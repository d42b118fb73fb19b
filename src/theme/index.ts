export type { Theme } from './createTheme';
export * from './tokens';
export { useTheme } from './useTheme';
