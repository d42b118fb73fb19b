import {
  advanceMomentum,
  estimateVelocity,
} from '../../../pages/terminal/touch/momentum';

const SAMPLES = [
  { time: 0, position: 0 },
  { time: 500, position: 10 },
  { time: 550, position: 110 },
];

test('takes the velocity from the end of a swipe', () => {
  expect(estimateVelocity(SAMPLES, 560)).toBe(2);
});

test('has no velocity when the finger rested before it lifted', () => {
  expect(estimateVelocity(SAMPLES, 800)).toBe(0);
});

test('travels the same distance at 60 and 120 frames per second', () => {
  const firstHalf = advanceMomentum(3, 8);
  const secondHalf = advanceMomentum(firstHalf.velocity, 8);
  expect(firstHalf.distance + secondHalf.distance).toBeCloseTo(
    advanceMomentum(3, 16).distance,
  );
});
