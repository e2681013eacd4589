import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui';

import { DecimalField } from './DecimalField';
import type { VehicleFormInput, VehicleFormOutput } from './vehicleFormSchema';
import { VEHICLE_PLUG_TYPES } from './vehicleTypes';

interface BatteryFieldsProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>;
}

export function BatteryFields({ control }: BatteryFieldsProps): ReactNode {
  const { t } = useTranslation(['vehicles', 'chargers']);
  const { field: plugType } = useController({ control, name: 'plugType' });
  return (
    <>
      <DecimalField
        control={control}
        name="batteryCapacityKwh"
        label={t('form.battery')}
        hint={t('form.batteryHint')}
        unit="kWh"
      />
      <DecimalField
        control={control}
        name="maxChargingPowerKw"
        label={t('form.chargingPower')}
        unit="kW"
      />
      <ChipGroup title={t('form.plug')}>
        {VEHICLE_PLUG_TYPES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`chargers:plugs.${value}`)}
            selected={value === plugType.value}
            onPress={() => plugType.onChange(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
