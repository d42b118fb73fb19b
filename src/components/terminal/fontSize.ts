import { useState } from 'react';
import { usePinchGesture } from 'react-native-gesture-handler';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useDialogs } from '../ui';

/** 7 fits 80 columns on a 360-point screen. */
const MIN_FONT_SIZE = 7;
const MAX_FONT_SIZE = 32;

function clampFontSize(size: number): number {
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.round(size)));
}

export function useSavedFontSize() {
  const { settings } = useServices();
  const { showError } = useDialogs();
  return {
    savedSize: useSetting('terminalFontSize'),
    saveSize: (size: number) =>
      settings
        .updateLocalSettings({ terminalFontSize: clampFontSize(size) })
        .catch(showError),
  };
}

/** One tab follows the fingers. The others reflow their scrollback once, when the size is saved. */
export function usePinchedFontSize() {
  const { savedSize, saveSize } = useSavedFontSize();
  const [pinchedSize, setPinchedSize] = useState<number | null>(null);

  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scale }) => setPinchedSize(clampFontSize(savedSize * scale)),
    onDeactivate: ({ scale }) => {
      void saveSize(savedSize * scale).then(() => setPinchedSize(null));
    },
  });

  return { fontSize: pinchedSize ?? savedSize, pinchGesture };
}
