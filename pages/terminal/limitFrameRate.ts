/** Ten frames a second show that output is moving, and it cannot be read at any rate. */
const LIMITED_FRAME_INTERVAL_MS = 100;

/**
 * Postpones the page's animation frames while `isLimited` returns true. Drawing a flood costs
 * about as much as parsing it, and xterm.js has no option for its frame rate.
 */
export function limitFrameRate(isLimited: () => boolean): void {
  const requestFrame = window.requestAnimationFrame.bind(window);
  const pendingIds = new Set<number>();
  let lastFrameTime = 0;

  window.cancelAnimationFrame = id => pendingIds.delete(id);
  window.requestAnimationFrame = callback => {
    function handleFrame(time: number): void {
      const elapsedMs = time - lastFrameTime;
      // Callbacks of one frame get the same time, so they run or wait together.
      if (
        elapsedMs > 0 &&
        elapsedMs < LIMITED_FRAME_INTERVAL_MS &&
        isLimited()
      ) {
        requestFrame(handleFrame);
      } else if (pendingIds.delete(id)) {
        lastFrameTime = time;
        callback(time);
      }
    }

    const id = requestFrame(handleFrame);
    pendingIds.add(id);
    return id;
  };
}
