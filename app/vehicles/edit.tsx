import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { VehicleEditor } from '@/components/vehicles/VehicleEditor';
import { createProfile, useVehiclesStore } from '@/store/vehiclesStore';

/** Edits the vehicle `id`, or without it a new one. */
export default function EditVehicleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [vehicle] = useState(() =>
    useVehiclesStore.getState().vehicles.find((candidate) => candidate.id === id),
  );
  return (
    <VehicleEditor vehicle={vehicle} initialProfile={vehicle?.profile ?? createProfile('CAR')} />
  );
}
