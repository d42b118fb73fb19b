import { Path, Svg } from 'react-native-svg';
import { CRAB_SHAPES, CRAB_VIEW_SIZE, type CrabShape } from './crabShapes';

interface Props {
  size: number;
  /** The whole crab by default. */
  shapes?: CrabShape[];
}

export function CrabIllustration({ size, shapes = CRAB_SHAPES }: Props) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${CRAB_VIEW_SIZE} ${CRAB_VIEW_SIZE}`}
    >
      {shapes.map(({ path, color, strokeWidth }) => (
        <Path
          key={path}
          d={path}
          fill={strokeWidth ? 'none' : color}
          stroke={strokeWidth ? color : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
