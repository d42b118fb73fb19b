import { useWindowDimensions } from 'react-native';
import { useServices } from './useServices';

/** Every tablet is at least this wide. Only a split-screen window is narrower. */
const MIN_WINDOW_WIDTH = 600;

export function useHasSidebar(): boolean {
  const { width } = useWindowDimensions();
  return useServices().platform.device.isTablet && width >= MIN_WINDOW_WIDTH;
}
