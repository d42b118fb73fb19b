export interface TouchSample {
  time: number;
  position: number;
}

/** UIScrollView's normal deceleration: the share of velocity that is left after each millisecond. */
const DECELERATION_RATE = 0.998;
const VELOCITY_WINDOW_MS = 100;

/** Returns pixels per millisecond over the samples just before `releaseTime`. */
export function estimateVelocity(
  samples: TouchSample[],
  releaseTime: number,
): number {
  const first = samples.find(
    sample => sample.time >= releaseTime - VELOCITY_WINDOW_MS,
  );
  const last = samples[samples.length - 1];
  if (!first || !last || first.time === last.time) {
    return 0;
  }
  return (last.position - first.position) / (last.time - first.time);
}

/** The result is the same at any frame rate. */
export function advanceMomentum(velocity: number, elapsedMs: number) {
  const decay = DECELERATION_RATE ** elapsedMs;
  return {
    distance: (velocity * (decay - 1)) / Math.log(DECELERATION_RATE),
    velocity: velocity * decay,
  };
}
