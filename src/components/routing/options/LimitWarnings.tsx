import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '@/components/ui';
import { formatHeight, formatWeight } from '@/components/vehicles/vehicleUnits';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteCalculation, RouteOption } from '@/services/routing';

import { DetailRow, DetailSection } from './DetailRow';

const TOP_SPEED_KMH = 80;

interface LimitWarningsProps {
  warnings: RouteOption['warnings'];
  vehicle: NonNullable<RouteCalculation['vehicle']>;
}

export function LimitWarnings({ warnings, vehicle }: LimitWarningsProps): ReactNode {
  const { t } = useTranslation('routing');
  const formatters = useFormatters();

  /** Most road signs are metric, so a converted limit also names the sign's value. */
  function describeLimit(kind: RouteOption['warnings'][number]['kind'], limit: number): string {
    const format = kind === 'HEIGHT_LIMIT' ? formatHeight : formatWeight;
    const metricText = format(limit, { ...formatters, units: 'metric' });
    return formatters.units === 'metric'
      ? metricText
      : `${format(limit, formatters)} (${metricText})`;
  }

  function describeValue(text: string, isAssumed: boolean): string {
    return isAssumed ? t('warnings.assumed', { value: text }) : text;
  }

  const basis = t('warnings.basis', {
    height: describeValue(formatHeight(vehicle.heightM, formatters), vehicle.isHeightAssumed),
    weight: describeValue(formatWeight(vehicle.weightT, formatters), vehicle.isWeightAssumed),
    speed: formatters.formatSpeed(TOP_SPEED_KMH),
  });
  const hasAssumption = vehicle.isHeightAssumed || vehicle.isWeightAssumed;
  return (
    <DetailSection title={t('warnings.title')}>
      {warnings.map(({ kind, limit, isExceeded, distanceAlongM }, index) => (
        <DetailRow
          key={index}
          icon={TriangleAlert}
          iconColor={isExceeded ? 'error' : 'priceMid'}
          title={t(`warnings.${kind}`, { limit: describeLimit(kind, limit) })}
          note={t(isExceeded ? 'warnings.exceeded' : 'warnings.close')}
          value={t('options.after', { distance: formatters.formatDistance(distanceAlongM) })}
          isValueMuted
        />
      ))}
      {warnings.length === 0 && <Text variant="footnote">{t('warnings.none')}</Text>}
      {hasAssumption ? (
        <Notice
          color="priceMid"
          message={basis}
          action={{ label: t('warnings.edit'), onPress: () => router.push('/vehicles/planned') }}
        />
      ) : (
        <Text variant="caption" color="secondary">
          {basis}
        </Text>
      )}
    </DetailSection>
  );
}
