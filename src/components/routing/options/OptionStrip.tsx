import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteOption } from '@/services/routing';
import type { ColorName } from '@/theme';

import { formatCost } from './formatCost';
import { formatCompactDuration } from './routeFeatures';

const MAX_FONT_SCALE = 1.15;

interface OptionStripProps {
  options: RouteOption[];
  selectedId: string;
  onSelect: (optionId: string) => void;
}

/** The options side by side, since the expanded card pushes the other cards out of view. */
export function OptionStrip({ options, selectedId, onSelect }: OptionStripProps): ReactNode {
  const { t } = useTranslation('routing');
  const { formatDistance } = useFormatters();
  return (
    <View role="tablist" aria-label={t('options.title')} className="flex-row gap-1.5 px-3 pb-2">
      {options.map(({ id, labels, durationS, distanceM, totalCost, isTotalLowerBound }) => {
        const isSelected = id === selectedId;
        const getTextProps = (idleColor: ColorName) => ({
          color: isSelected ? ('onTint' as const) : idleColor,
          numberOfLines: 1,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        });
        return (
          <Pressable
            key={id}
            role="tab"
            aria-selected={isSelected}
            className={`flex-1 items-center rounded-button px-1 py-1.5 active:opacity-70 ${isSelected ? 'bg-route' : 'bg-card'}`}
            onPress={() => onSelect(id)}
          >
            <Text
              variant="caption"
              weight="semibold"
              {...getTextProps(labels[0] ? 'tint' : 'secondary')}
            >
              {t(`options.${labels[0] ?? 'alternative'}`)}
            </Text>
            <Text variant="headline" weight="bold" tabular {...getTextProps('text')}>
              {formatCompactDuration(durationS)}
            </Text>
            <Text variant="caption" weight="medium" {...getTextProps('secondary')}>
              {totalCost === null
                ? formatDistance(distanceM)
                : formatCost(totalCost, isTotalLowerBound)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
