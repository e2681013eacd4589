import { useState, type ReactNode } from 'react';

import { useDraftVehicle } from '@/components/routing/useDraftRequest';
import { VehicleEditor } from '@/components/vehicles/VehicleEditor';
import { chooseVehicle } from '@/store/routeDraftStore';

/** Edits the vehicle of the planned route; an unsaved profile becomes a saved vehicle. */
export default function RouteVehicleScreen(): ReactNode {
  const [{ vehicle, profile }] = useState(useDraftVehicle());
  return (
    <VehicleEditor
      vehicle={vehicle}
      initialProfile={profile}
      onSaved={({ id }) => chooseVehicle({ vehicleId: id })}
    />
  );
}
