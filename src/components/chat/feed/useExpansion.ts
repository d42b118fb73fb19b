import { useContext } from 'react';
import { useRowState } from '../ChatViewContext';
import { PauseAutoScrollContext } from './useAutoScroll';

export function useExpansion(
  key: string,
): [isExpanded: boolean, toggleExpansion: () => void] {
  const pauseAutoScroll = useContext(PauseAutoScrollContext);
  const [isExpanded, setIsExpanded] = useRowState(`expanded:${key}`, false);

  function toggleExpansion(): void {
    if (!isExpanded) {
      pauseAutoScroll();
    }
    setIsExpanded(!isExpanded);
  }

  return [isExpanded, toggleExpansion];
}
