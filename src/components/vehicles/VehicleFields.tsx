import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, ChipGroup, Section, Text, TextField } from '@/components/ui';
import { isMotorised } from '@/store/vehiclesStore';

import { BatteryFields } from './BatteryFields';
import { DecimalField } from './DecimalField';
import {
  MAX_NAME_LENGTH,
  type VehicleFormInput,
  type VehicleFormOutput,
} from './vehicleFormSchema';
import { VehicleTypePicker } from './VehicleTypePicker';
import { FUEL_TYPES, getEnergyUnit, getFuelName, hasDimensions } from './vehicleTypes';

interface VehicleFieldsProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>;
}

export function VehicleFields({ control }: VehicleFieldsProps): ReactNode {
  const { t } = useTranslation('vehicles');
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
              name="consumptionPer100"
              label={t('form.consumption')}
              hint={t('form.consumptionHint')}
              unit={`${getEnergyUnit(fuelType.value)}/100 km`}
            />
            {fuelType.value === 'ELECTRIC' ? (
              <BatteryFields control={control} />
            ) : (
              <DecimalField
                control={control}
                name="tankCapacity"
                label={t('form.tank')}
                hint={t('form.tankHint')}
                unit={getEnergyUnit(fuelType.value)}
              />
            )}
          </>
        )}
        {hasDimensions(type.value) && (
          <View className="gap-1.5">
            <View className="flex-row gap-3">
              <DecimalField
                control={control}
                name="heightM"
                label={t('form.height')}
                unit="m"
                className="flex-1"
              />
              <DecimalField
                control={control}
                name="weightT"
                label={t('form.weight')}
                unit="t"
                className="flex-1"
              />
            </View>
            <Text variant="footnote" color="secondary">
              {t('form.dimensionsHint')}
            </Text>
          </View>
        )}
      </Card>
    </>
  );
}
