import type { CSSProperties } from 'react';

/** Fills the parent and, like a WebView, has no size of its own. */
export const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};
