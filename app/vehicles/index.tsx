import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, Screen, Section } from '@/components/ui';
import { describeProfile, vehicleIcons } from '@/components/vehicles/vehicleTypes';
import { useFormatters } from '@/hooks/useFormatters';
import { selectDefaultVehicle, useVehiclesStore } from '@/store/vehiclesStore';

export default function VehiclesScreen(): ReactNode {
  const { t } = useTranslation('vehicles');
  const formatters = useFormatters();
  const vehicles = useVehiclesStore((state) => state.vehicles);
  const defaultVehicle = useVehiclesStore(selectDefaultVehicle);
  return (
    <Screen
      title={t('title')}
      footer={<Button icon={Plus} label={t('add')} onPress={() => router.push('/vehicles/edit')} />}
    >
      {vehicles.length === 0 ? (
        <EmptyState icon={Car} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <Section footer={t('defaultHint')}>
          {vehicles.map(({ id, name, profile }) => (
            <ListRow
              key={id}
              icon={vehicleIcons[profile.type]}
              title={name}
              subtitle={describeProfile(profile, formatters)}
              value={id === defaultVehicle?.id ? t('default') : undefined}
              onPress={() => router.push({ pathname: '/vehicles/edit', params: { id } })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
