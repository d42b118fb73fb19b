import { useId, useLayoutEffect } from 'react';
import { setOverlayElement, useOverlayStore } from './overlayStore';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet, open while it is mounted. Its children render outside the navigator's contexts. */
export function Sheet(props: SheetProps) {
  const id = useId();
  const store = useOverlayStore();
  useLayoutEffect(
    () => setOverlayElement(store, 'sheets', id, <SheetFrame {...props} />),
    [store, id, props],
  );
  useLayoutEffect(
    () => () => setOverlayElement(store, 'sheets', id, null),
    [store, id],
  );
  return null;
}
