import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ship from 'lucide-react-native/icons/ship';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon, Text } from '@/components/ui';
import type { Maneuver } from '@/guidance/route';
import { useTheme } from '@/theme';

import { ArrowGlyph } from './ArrowGlyph';
import {
  createRoundaboutArrow,
  MANEUVER_GRID,
  maneuverArrows,
  ROUNDABOUT_GRID,
  straightArrow,
} from './arrowShapes';

const MIN_NUMBERED_SIZE = 48;

const maneuverIcons: Partial<Record<Maneuver['type'], LucideIcon>> = {
  ARRIVE: MapPin,
  ARRIVE_LEFT: MapPin,
  ARRIVE_RIGHT: MapPin,
  FERRY_ENTER: Ship,
  STAIRS: Footprints,
  ELEVATOR: ArrowUpDown,
};

/** A decorative picture of `maneuver` in the theme's text colour. */
export const ManeuverArrow = memo(function ManeuverArrow({
  maneuver,
  size,
}: {
  maneuver: Maneuver;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const { type, roundabout } = maneuver;
  const icon = maneuverIcons[type];
  const isRoundabout = type === 'ROUNDABOUT_ENTER' || type === 'ROUNDABOUT_EXIT';
  const gridSize = isRoundabout ? ROUNDABOUT_GRID : MANEUVER_GRID;
  const arrow = isRoundabout
    ? createRoundaboutArrow(roundabout)
    : (maneuverArrows[type] ?? straightArrow);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {icon ? (
        <Icon icon={icon} size={size * 0.85} />
      ) : (
        <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`}>
          <ArrowGlyph
            arrow={arrow}
            gridSize={gridSize}
            strokeWidth={isRoundabout ? 5 : 6.5}
            color={colors.text}
          />
        </Svg>
      )}
      {roundabout && size >= MIN_NUMBERED_SIZE && (
        <Text
          weight="bold"
          allowFontScaling={false}
          className="absolute"
          style={{ fontSize: size * 0.24, lineHeight: size * 0.3 }}
        >
          {roundabout.exitNumber}
        </Text>
      )}
    </View>
  );
});
