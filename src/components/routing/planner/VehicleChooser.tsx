import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, ListRow, Section } from '@/components/ui';
import { VehicleTypePicker } from '@/components/vehicles/VehicleTypePicker';
import { describeProfile, hasDimensions } from '@/components/vehicles/vehicleTypes';
import { useFormatters } from '@/hooks/useFormatters';
import type { VehicleType } from '@/services/routing';
import { chooseVehicle } from '@/store/routeDraftStore';
import {
  createProfile,
  isMotorised,
  selectDefaultVehicle,
  useVehiclesStore,
} from '@/store/vehiclesStore';

import { useDraftVehicle } from '../useDraftRequest';

/** Chooses a saved vehicle of `type`, preferably the default one, or else an unsaved profile. */
function chooseType(type: VehicleType): void {
  const state = useVehiclesStore.getState();
  const defaultVehicle = selectDefaultVehicle(state);
  if ((defaultVehicle?.profile.type ?? 'CAR') === type) return chooseVehicle(null);
  const vehicle = state.vehicles.find(({ profile }) => profile.type === type);
  chooseVehicle(vehicle ? { vehicleId: vehicle.id } : { profile: createProfile(type) });
}

export function VehicleChooser(): ReactNode {
  const { t } = useTranslation('vehicles');
  const { t: tRouting } = useTranslation('routing');
  const formatters = useFormatters();
  const { vehicle, profile } = useDraftVehicle();
  const { type } = profile;
  const vehiclesOfType = useVehiclesStore((state) => state.vehicles).filter(
    (other) => other.profile.type === type,
  );
  const title = vehicle?.name ?? t(`types.${type}`);
  const hasValues = Boolean(profile.consumptionPer100 ?? profile.heightM ?? profile.weightT);
  const hint = tRouting(
    hasDimensions(type) ? 'planner.addDimensionsHint' : 'planner.addVehicleHint',
  );
  return (
    <Section title={tRouting('planner.vehicle')}>
      <VehicleTypePicker
        value={type}
        onChange={(nextType) => nextType !== type && chooseType(nextType)}
      />
      {vehiclesOfType.length > (vehicle ? 1 : 0) && (
        <View className="px-4 py-1">
          <ChipGroup>
            {vehiclesOfType.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                selected={id === vehicle?.id}
                onPress={() => chooseVehicle({ vehicleId: id })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      {isMotorised(type) ? (
        <ListRow
          title={title}
          subtitle={hasValues ? describeProfile(profile, formatters) : hint}
          onPress={() => router.push('/vehicles/planned')}
        />
      ) : (
        <ListRow title={title} />
      )}
    </Section>
  );
}
