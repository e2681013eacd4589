import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { PlacedArrow } from './arrowShapes';

export const INACTIVE_OPACITY = 0.35;

interface ArrowGlyphProps {
  arrow: PlacedArrow;
  /** The width of the view box, across which a mirrored arrow is flipped. */
  gridSize: number;
  strokeWidth: number;
  color: string;
}

/** One arrow, for use inside an Svg. */
export function ArrowGlyph({ arrow, gridSize, strokeWidth, color }: ArrowGlyphProps): ReactNode {
  const { shaft, branch, head } = arrow.shape;
  const [x, y, angleDeg] = head;
  return (
    <G
      transform={arrow.isMirrored ? `translate(${gridSize} 0) scale(-1 1)` : undefined}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    >
      {branch ? <Path d={branch} opacity={INACTIVE_OPACITY} /> : null}
      <Path d={shaft} />
      <Path
        d="M-9 0 0-11 9 0Z"
        transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${strokeWidth / 6.5})`}
        fill={color}
        strokeWidth={2.5}
      />
    </G>
  );
}
