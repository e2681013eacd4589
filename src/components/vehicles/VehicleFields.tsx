import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipGroup, Section, TextField } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { isMotorised } from '@/store/vehiclesStore';

import { BatteryFields } from './BatteryFields';
import { DecimalField } from './DecimalField';
import { DimensionFields } from './DimensionFields';
import {
  MAX_NAME_LENGTH,
  type VehicleFormInput,
  type VehicleFormOutput,
} from './vehicleFormSchema';
import { VehicleTypePicker } from './VehicleTypePicker';
import { FUEL_TYPES, getFuelName, hasDimensions } from './vehicleTypes';
import { getConsumptionUnit, getTankUnit } from './vehicleUnits';

interface VehicleFieldsProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>;
}

export function VehicleFields({ control }: VehicleFieldsProps): ReactNode {
  const { t } = useTranslation('vehicles');
  const { units } = useFormatters();
  const { field: name } = useController({ control, name: 'name' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: fuelType } = useController({ control, name: 'fuelType' });
  const typeName = t(`types.${type.value}`);
  return (
    <>
      <Section title={`${t('type')}: ${typeName}`}>
        <VehicleTypePicker value={type.value} onChange={type.onChange} />
      </Section>
      <Card className="gap-4 p-4">
        <TextField
          label={t('form.name')}
          placeholder={typeName}
          maxLength={MAX_NAME_LENGTH}
          value={name.value}
          onChangeText={name.onChange}
        />
        {isMotorised(type.value) && (
          <>
            <ChipGroup title={t('form.fuel')}>
              {FUEL_TYPES.map((value) => (
                <Chip
                  key={value}
                  role="radio"
                  label={getFuelName(value)}
                  selected={value === fuelType.value}
                  onPress={() => fuelType.onChange(value)}
                />
              ))}
            </ChipGroup>
            <DecimalField
              control={control}
              name="consumption"
              label={t('form.consumption')}
              hint={t('form.consumptionHint')}
              unit={getConsumptionUnit(fuelType.value, units).symbol}
            />
            {fuelType.value === 'ELECTRIC' ? (
              <BatteryFields control={control} />
            ) : (
              <DecimalField
                control={control}
                name="tankCapacity"
                label={t('form.tank')}
                hint={t('form.tankHint')}
                unit={getTankUnit(fuelType.value, units).symbol}
              />
            )}
          </>
        )}
        {hasDimensions(type.value) && <DimensionFields control={control} />}
      </Card>
    </>
  );
}
