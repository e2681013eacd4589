import Coins from 'lucide-react-native/icons/coins';
import Leaf from 'lucide-react-native/icons/leaf';
import Ship from 'lucide-react-native/icons/ship';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrafficBadges } from '@/components/traffic/OptionTraffic';
import { Badge, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteOption } from '@/services/routing';

import { formatCost } from './formatCost';

/** The head of an option card: duration, distance, total cost and badges. */
export function OptionSummary({ option }: { option: RouteOption }): ReactNode {
  const { t } = useTranslation('routing');
  const { formatDuration, formatDistance } = useFormatters();
  const { labels, totalCost, tollCost, hasUnknownToll, warnings } = option;
  const isMotorised = option.energy !== null;
  const hasTollToPay = tollCost > 0 || hasUnknownToll;

  const tollLabel =
    tollCost > 0
      ? t('options.tolls', { price: formatCost(tollCost, hasUnknownToll) })
      : t('options.tollsUnknown');
  const facts = [
    formatDistance(option.distanceM),
    isMotorised &&
      !hasTollToPay &&
      t(option.tolls.length > 0 ? 'options.tollsPaid' : 'options.tollFree'),
    isMotorised && t('stations.count', { count: option.fuelStationCount + option.chargerCount }),
  ];
  return (
    <View className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title2" tabular>
            {formatDuration(option.durationS)}
          </Text>
          {totalCost !== null && (
            <Text variant="title3" tabular>
              {formatCost(totalCost, option.isTotalLowerBound)}
            </Text>
          )}
          {totalCost === null && isMotorised && (
            <Text variant="footnote" color="secondary">
              {t('cost.unavailable')}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {labels.map((label) => (
          <Badge
            key={label}
            label={t(`options.${label}`)}
            color={label === 'ECO' ? 'priceLow' : 'tint'}
            icon={label === 'ECO' ? Leaf : undefined}
          />
        ))}
        {labels.length === 0 && <Badge label={t('options.alternative')} />}
        <TrafficBadges option={option} />
        {hasTollToPay && <Badge icon={Coins} color="priceMid" label={tollLabel} />}
        {option.hasFerry && <Badge icon={Ship} color="route" label={t('options.ferry')} />}
        {warnings.length > 0 && (
          <Badge
            icon={TriangleAlert}
            color={warnings.some(({ isExceeded }) => isExceeded) ? 'error' : 'priceMid'}
            label={t('options.warningCount', { count: warnings.length })}
          />
        )}
      </View>
    </View>
  );
}
