import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { flowColors, useTheme } from '@/theme';

import { FLOW_LEVELS } from './trafficLayers';

function LegendItem({ colors, label }: { colors: string[]; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-1.5 w-4 flex-row overflow-hidden rounded-full">
        {colors.map((backgroundColor, index) => (
          <View key={index} className="flex-1" style={{ backgroundColor }} />
        ))}
      </View>
      <Text variant="caption" weight="medium" color="secondary">
        {label}
      </Text>
    </View>
  );
}

/** `isForRoute` adds the route's own colour, which remains where there is no data. */
export function FlowLegend({ isForRoute = false }: { isForRoute?: boolean }): ReactNode {
  const { t } = useTranslation('traffic');
  const { colors } = useTheme();
  const closedColors = [flowColors.CLOSED, flowColors.closedDash, flowColors.CLOSED];
  return (
    <View role="group" aria-label={t('legend')} className="flex-row flex-wrap gap-x-3 gap-y-1">
      {FLOW_LEVELS.map((level) => (
        <LegendItem
          key={level}
          colors={level === 'CLOSED' ? closedColors : [flowColors[level]]}
          label={t(`levels.${level}`)}
        />
      ))}
      {isForRoute && <LegendItem colors={[colors.route]} label={t('levels.none')} />}
    </View>
  );
}
