import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '@/components/ui';
import { formatMeasure } from '@/components/vehicles/vehicleTypes';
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

  function describeValue(value: number, unit: string, isAssumed: boolean): string {
    const text = formatMeasure(value, unit, formatters);
    return isAssumed ? t('warnings.assumed', { value: text }) : text;
  }

  const basis = t('warnings.basis', {
    height: describeValue(vehicle.heightM, 'm', vehicle.isHeightAssumed),
    weight: describeValue(vehicle.weightT, 't', vehicle.isWeightAssumed),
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
          title={t(`warnings.${kind}`, {
            limit: formatMeasure(limit, kind === 'HEIGHT_LIMIT' ? 'm' : 't', formatters),
          })}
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
