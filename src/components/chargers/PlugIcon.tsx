import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { PlugType } from '@/api/chargers';
import { useTheme } from '@/theme';

/** The face of a plug on a 40 by 40 grid. Each contact is x, y and radius. */
interface PlugFace {
  outline: string;
  contacts: [number, number, number][];
}

const ROUND_OUTLINE = 'M20 4a16 16 0 1 0 0 32a16 16 0 1 0 0-32z';

// prettier-ignore
const type2Face: PlugFace = {
  outline: 'M9.5 8h21a16 16 0 1 1-21 0z',
  contacts: [[16, 13.5, 1.5], [24, 13.5, 1.5], [11.5, 20, 2.6], [20, 20, 2.6], [28.5, 20, 2.6], [15.7, 27.5, 2.6], [24.3, 27.5, 2.6]],
};

// prettier-ignore
const plugFaces: Record<PlugType, PlugFace> = {
  CCS: {
    outline: 'M13 3.5h14a11 11 0 1 1-14 0zM13.5 24.5h13a6 6 0 0 1 0 12h-13a6 6 0 0 1 0-12z',
    contacts: [[16.5, 8.5, 1.3], [23.5, 8.5, 1.3], [20, 14.5, 2], [14.5, 30.5, 2.8], [25.5, 30.5, 2.8]],
  },
  TYPE_2: type2Face,
  TESLA: type2Face,
  CHADEMO: {
    outline: `${ROUND_OUTLINE}M20 8a4 4 0 1 0 0 8a4 4 0 1 0 0-8zM20 24a4 4 0 1 0 0 8a4 4 0 1 0 0-8z`,
    contacts: [[11.5, 20, 3.4], [28.5, 20, 3.4], [20, 12, 1.2], [20, 28, 1.2]],
  },
  TYPE_1: {
    outline: ROUND_OUTLINE,
    contacts: [[14.5, 14.5, 2.8], [25.5, 14.5, 2.8], [20, 28, 2.8], [11.5, 23.5, 1.5], [28.5, 23.5, 1.5]],
  },
  TYPE_3: {
    outline: 'M15 6h10a12 14 0 0 1 0 28h-10a12 14 0 0 1 0-28z',
    contacts: [[13, 14, 2.4], [27, 14, 2.4], [20, 20, 2.4], [13, 26, 2.4], [27, 26, 2.4]],
  },
  CEE: { outline: ROUND_OUTLINE, contacts: [[13, 16, 2.4], [27, 16, 2.4], [20, 28, 3.2]] },
  DOMESTIC: { outline: `${ROUND_OUTLINE}M20 4v4M20 36v-4`, contacts: [[13.5, 20, 2.6], [26.5, 20, 2.6]] },
  OTHER: { outline: `${ROUND_OUTLINE}M22 11l-7 10h10l-7 9`, contacts: [] },
};

export function PlugIcon({ plugType }: { plugType: PlugType }): ReactNode {
  const color = useTheme().colors.charger;
  const { outline, contacts } = plugFaces[plugType];
  return (
    <View aria-hidden>
      <Svg width={40} height={40} viewBox="0 0 40 40">
        <Path
          d={outline}
          fill="none"
          stroke={color}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {contacts.map(([x, y, radius]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
