import type { Point } from '../createGrid';
import type { Scroller } from './createScroller';
import type { Selection } from './createSelection';
import { estimateVelocity, type TouchSample } from './momentum';

/** Android's defaults. */
const LONG_PRESS_MS = 400;
const TOUCH_SLOP_PX = 8;

interface Dependencies {
  scroller: Scroller;
  selection: Selection;
  onTap(point: Point): void;
  onLongPress(): void;
}

interface Gesture {
  kind: 'press' | 'scroll' | 'select';
  origin: Point;
  hasMoved: boolean;
  lastY: number;
  samples: TouchSample[];
}

function getPoint({ clientX, clientY }: Touch): Point {
  return { clientX, clientY };
}

/** Tells one-finger taps, swipes, long presses and handle drags apart. The app recognizes pinches. */
export function attachGestures({
  scroller,
  selection,
  onTap,
  onLongPress,
}: Dependencies): void {
  let gesture: Gesture | null = null;
  let longPressTimer: number | undefined;

  function endGesture(): void {
    clearTimeout(longPressTimer);
    selection.endDrag();
    gesture = null;
  }

  function handleTouchStart(event: TouchEvent): void {
    endGesture();
    const wasScrolling = scroller.stopMomentum();
    const touch = event.touches[0];
    if (!touch || event.touches.length > 1) {
      return;
    }

    const origin = getPoint(touch);
    const newGesture: Gesture = {
      kind: 'press',
      origin,
      hasMoved: false,
      lastY: origin.clientY,
      samples: [],
    };
    gesture = newGesture;
    if (selection.startHandleDrag(event.target, origin)) {
      newGesture.kind = 'select';
    } else if (wasScrolling) {
      newGesture.kind = 'scroll';
    } else {
      longPressTimer = window.setTimeout(() => {
        newGesture.kind = 'select';
        onLongPress();
        selection.startWordDrag(origin);
      }, LONG_PRESS_MS);
    }
  }

  function handleTouchMove(event: TouchEvent): void {
    const touch = event.touches[0];
    if (!gesture || !touch) {
      return;
    }
    const point = getPoint(touch);
    const { origin } = gesture;
    gesture.hasMoved ||=
      Math.hypot(
        point.clientX - origin.clientX,
        point.clientY - origin.clientY,
      ) > TOUCH_SLOP_PX;
    if (!gesture.hasMoved) {
      return;
    }

    clearTimeout(longPressTimer);
    if (gesture.kind === 'select') {
      selection.moveDrag(point);
      return;
    }
    gesture.kind = 'scroll';
    gesture.samples.push({ time: event.timeStamp, position: -point.clientY });
    scroller.scrollBy(gesture.lastY - point.clientY, origin);
    gesture.lastY = point.clientY;
  }

  function handleTouchEnd(event: TouchEvent): void {
    if (gesture?.kind === 'press') {
      onTap(gesture.origin);
    } else if (gesture?.kind === 'scroll') {
      const velocity = estimateVelocity(gesture.samples, event.timeStamp);
      scroller.startMomentum(velocity, gesture.origin);
    }
    endGesture();
  }

  const listeners = [
    ['touchstart', handleTouchStart],
    ['touchmove', handleTouchMove],
    ['touchend', handleTouchEnd],
  ] as const;
  for (const [type, listener] of listeners) {
    document.addEventListener(
      type,
      event => {
        // Stops the WebView's own scrolling, callout menu and emulated mouse events.
        event.preventDefault();
        listener(event);
      },
      { passive: false },
    );
  }
  document.addEventListener('touchcancel', endGesture);
}
