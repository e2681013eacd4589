import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui';
import type { VehicleType } from '@/services/routing';
import { playSelectionHaptic } from '@/utils/haptics';

import { VEHICLE_TYPES, vehicleIcons } from './vehicleTypes';

interface VehicleTypePickerProps {
  value: VehicleType;
  onChange: (type: VehicleType) => void;
}

export function VehicleTypePicker({ value, onChange }: VehicleTypePickerProps): ReactNode {
  const { t } = useTranslation('vehicles');
  return (
    <View role="radiogroup" aria-label={t('type')} className="flex-row gap-1 p-2">
      {VEHICLE_TYPES.map((type) => (
        <Pressable
          key={type}
          role="radio"
          aria-label={t(`types.${type}`)}
          aria-checked={type === value}
          className={`h-12 flex-1 items-center justify-center rounded-button active:opacity-60 ${type === value ? 'bg-tint' : 'bg-transparent'}`}
          onPress={() => {
            playSelectionHaptic();
            onChange(type);
          }}
        >
          <Icon icon={vehicleIcons[type]} size={24} color={type === value ? 'onTint' : 'text'} />
        </Pressable>
      ))}
    </View>
  );
}
