import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { CrabIllustration } from './CrabIllustration';
import { CRAB_PARTS, type CrabShape } from './crabShapes';

const CYCLE_MS = 6000;

interface Layer {
  shapes: CrabShape[];
  transformOrigin: string;
  /** Keyframes: fractions of the cycle, and the rotation at each. */
  offsets: number[];
  degrees: number[];
}

const ANIMATED_LAYERS: Layer[] = [
  {
    shapes: CRAB_PARTS.shell,
    transformOrigin: '55% 75%',
    offsets: [0, 0.25, 0.5, 0.75, 1],
    degrees: [0, -5, 0, -5, 0],
  },
  {
    shapes: CRAB_PARTS.raisedClaw,
    transformOrigin: '22% 74%',
    offsets: [0, 0.04, 0.08, 0.12, 0.16, 0.2, 0.24, 1],
    degrees: [0, -22, 0, -22, 0, -22, 0, 0],
  },
  {
    shapes: CRAB_PARTS.eyes,
    transformOrigin: '33% 60%',
    offsets: [0, 0.45, 0.5, 0.62, 0.7, 0.82, 0.87, 1],
    degrees: [0, 0, -12, -12, 10, 10, 0, 0],
  },
];

interface LayerProps extends Layer {
  size: number;
  progress: SharedValue<number>;
}

function AnimatedLayer({
  size,
  progress,
  shapes,
  transformOrigin,
  offsets,
  degrees,
}: LayerProps) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${interpolate(progress.get(), offsets, degrees)}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin }, rotationStyle]}
    >
      <CrabIllustration size={size} shapes={shapes} />
    </Animated.View>
  );
}

/** Rocks its shell, waves and looks around. Only views rotate, so no SVG is redrawn. */
export function AnimatedCrab({ size }: { size: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    // Companion follows the live reduced-motion setting and unmounts this component.
    const reduceMotion = ReduceMotion.Never;
    const cycle = withTiming(1, {
      duration: CYCLE_MS,
      easing: Easing.linear,
      reduceMotion,
    });
    progress.set(withRepeat(cycle, -1, false, undefined, reduceMotion));
  }, [progress]);

  return (
    <>
      <CrabIllustration size={size} shapes={CRAB_PARTS.legs} />
      {ANIMATED_LAYERS.map((layer, index) => (
        <AnimatedLayer key={index} size={size} progress={progress} {...layer} />
      ))}
      <View style={StyleSheet.absoluteFill}>
        <CrabIllustration
          size={size}
          shapes={[...CRAB_PARTS.body, ...CRAB_PARTS.restingClaw]}
        />
      </View>
    </>
  );
}
