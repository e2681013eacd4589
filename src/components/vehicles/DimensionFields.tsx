import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

import { DecimalField } from './DecimalField';
import type { VehicleFormInput, VehicleFormOutput } from './vehicleFormSchema';
import { getWeightUnit } from './vehicleUnits';

interface DimensionFieldsProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>;
}

export function DimensionFields({ control }: DimensionFieldsProps): ReactNode {
  const { t } = useTranslation('vehicles');
  const { units } = useFormatters();
  const isMetric = units === 'metric';
  const weightProps = {
    control,
    name: 'weight',
    label: t('form.weight'),
    unit: getWeightUnit(units).symbol,
  } as const;
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <DecimalField
          control={control}
          name="height"
          label={t('form.height')}
          unit={isMetric ? 'm' : 'ft'}
          className="flex-1"
        />
        {isMetric ? (
          <DecimalField {...weightProps} className="flex-1" />
        ) : (
          <DecimalField
            control={control}
            name="heightInches"
            label={t('form.heightInches')}
            unit="in"
            className="flex-1"
          />
        )}
      </View>
      {!isMetric && <DecimalField {...weightProps} className="mt-2.5" />}
      <Text variant="footnote" color="secondary">
        {t('form.dimensionsHint')}
      </Text>
    </View>
  );
}
