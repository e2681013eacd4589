import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Schemas } from '@/api/client';
import { useTheme } from '@/theme';

import { ArrowGlyph, INACTIVE_OPACITY } from './ArrowGlyph';
import { LANE_GRID, laneArrows } from './arrowShapes';

function LaneGlyph({ directions, activeDirection }: Schemas['Lane']): ReactNode {
  const { colors } = useTheme();
  const renderArrow = (direction: Schemas['LaneDirection']) => (
    <ArrowGlyph
      key={direction}
      arrow={laneArrows[direction]}
      gridSize={LANE_GRID}
      strokeWidth={4}
      color={colors.text}
    />
  );
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${LANE_GRID} ${LANE_GRID}`}>
      <G opacity={INACTIVE_OPACITY}>
        {directions.filter((direction) => direction !== activeDirection).map(renderArrow)}
      </G>
      {activeDirection && renderArrow(activeDirection)}
    </Svg>
  );
}

/** The lanes before a maneuver. Those that lead to it are bright and underlined. */
export const LaneStrip = memo(function LaneStrip({
  lanes,
}: {
  lanes: Schemas['Lane'][];
}): ReactNode {
  const { t } = useTranslation('navigation');
  const activeNumbers = lanes.flatMap((lane, index) => (lane.activeDirection ? [index + 1] : []));
  return (
    <View
      accessible
      role="img"
      aria-label={t('lanes', { lanes: activeNumbers.join(', '), total: lanes.length })}
      className="flex-row justify-center gap-1 bg-background/30 px-3 py-1.5"
    >
      {lanes.map((lane, index) => (
        <View
          key={index}
          className={`h-11 w-11 shrink border-b-[3px] pb-1 ${lane.activeDirection ? 'border-text' : 'border-transparent'}`}
        >
          <LaneGlyph {...lane} />
        </View>
      ))}
    </View>
  );
});
