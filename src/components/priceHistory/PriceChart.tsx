import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { PriceHistory } from '@/api/priceHistory';
import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme';

import {
  buildAreaPath,
  buildLinePath,
  createPriceScale,
  findSpanIndex,
  getPriceSpans,
} from './chartGeometry';

const HEIGHT = 132;
const MARGIN = 10;
const MARKER_RADIUS = 5;
/** A drag scrubs once it has moved this far sideways, and scrolls the sheet if it is vertical. */
const DRAG_THRESHOLD = 6;
const DATE_AND_TIME = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

interface PriceChartProps {
  history: PriceHistory;
  statistics: NonNullable<PriceHistory['statistics']>;
}

/** A step chart with a dashed mean. Dragging or tapping reads out the price at that time. */
export function PriceChart({ history, statistics }: PriceChartProps): ReactNode {
  const { t } = useTranslation('prices');
  const { colors } = useTheme();
  const { formatDate, formatMoney, formatPumpPrice } = useFormatters();
  const [width, setWidth] = useState(0);
  const [cursorFraction, setCursorFraction] = useState(1);
  const plotWidth = Math.max(1, width - MARKER_RADIUS - 2);

  const { spans, getY, linePath } = useMemo(() => {
    const spans = getPriceSpans(history);
    const getY = createPriceScale(statistics, MARGIN, HEIGHT - MARGIN);
    return { spans, getY, linePath: buildLinePath(spans, plotWidth, getY) };
  }, [history, statistics, plotWidth]);

  const gesture = useMemo(() => {
    const moveCursor = ({ x }: { x: number }) => setCursorFraction(x / plotWidth);
    const drag = Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
      .runOnJS(true)
      .onUpdate(moveCursor);
    return Gesture.Race(drag, Gesture.Tap().runOnJS(true).onEnd(moveCursor));
  }, [plotWidth]);

  const spanIndex = findSpanIndex(spans, cursorFraction);
  const span = spans[spanIndex];
  if (!span) return null;
  const cursorX = Math.min(Math.max(cursorFraction, span.start), span.end) * plotWidth;
  const timeText = t('history.from', { time: formatDate(span.startsAt, DATE_AND_TIME) });
  const meanY = getY(statistics.mean);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text testID="history-price" variant="title2" tabular>
          {formatPumpPrice(span.price)}
        </Text>
        <Text testID="history-time" variant="footnote" color="secondary" tabular>
          {timeText}
        </Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t('history.chart')}
          aria-valuemin={0}
          aria-valuemax={spans.length - 1}
          aria-valuenow={spanIndex}
          aria-valuetext={`${formatMoney(span.price, 3)}, ${timeText}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const nextSpan = spans[spanIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
            if (nextSpan) setCursorFraction(nextSpan.start);
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width="100%" height={HEIGHT}>
            <Path d={buildAreaPath(linePath, HEIGHT)} fill={colors.tint} fillOpacity={0.12} />
            <Line
              x2={plotWidth}
              y1={meanY}
              y2={meanY}
              stroke={colors.secondary}
              strokeDasharray="3 4"
            />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.tint}
              strokeWidth={spans.length > 100 ? 1 : 2}
              strokeLinejoin="round"
            />
            <Line
              x1={cursorX}
              x2={cursorX}
              y2={HEIGHT}
              stroke={colors.secondary}
              strokeOpacity={0.5}
            />
            <Circle
              cx={cursorX}
              cy={getY(span.price)}
              r={MARKER_RADIUS}
              fill={colors.tint}
              stroke={colors.card}
              strokeWidth={2}
            />
          </Svg>
        </View>
      </GestureDetector>
      <View className="flex-row justify-between">
        <Text variant="caption" color="secondary">
          {formatDate(history.startsAt, DATE_AND_TIME)}
        </Text>
        <Text variant="caption" color="secondary">
          {t('history.now')}
        </Text>
      </View>
    </View>
  );
}
