import type { VehicleProfile, VehicleType } from '@/services/routing';

import { createPersistedStore } from './createPersistedStore';
import { useSettingsStore } from './settingsStore';

export interface Vehicle {
  id: string;
  name: string;
  profile: VehicleProfile;
}

export interface VehiclesState {
  vehicles: Vehicle[];
  /** Null, or the id of a deleted vehicle, makes the first vehicle the default. */
  defaultVehicleId: string | null;
  /** EUR per kWh. */
  electricityTariff: number | null;
  /** ISO 3166-1 alpha-2 codes. */
  ownedVignettes: string[];
}

export const useVehiclesStore = createPersistedStore<VehiclesState>({
  name: 'vehicles',
  version: 1,
  initialState: {
    vehicles: [],
    defaultVehicleId: null,
    electricityTariff: null,
    ownedVignettes: [],
  },
});

export function selectDefaultVehicle(state: VehiclesState): Vehicle | undefined {
  return state.vehicles.find(({ id }) => id === state.defaultVehicleId) ?? state.vehicles[0];
}

export function isMotorised(type: VehicleType): boolean {
  return type !== 'BICYCLE' && type !== 'PEDESTRIAN';
}

/** The profile of an unsaved vehicle, which runs on the fuel that the lists show. */
export function createProfile(type: VehicleType): VehicleProfile {
  return isMotorised(type) ? { type, fuelType: useSettingsStore.getState().fuelType } : { type };
}

export function getDefaultProfile(): VehicleProfile {
  return selectDefaultVehicle(useVehiclesStore.getState())?.profile ?? createProfile('CAR');
}

/** Replaces the vehicle with the same id, or inserts `vehicle` at `index`. */
export function saveVehicle(vehicle: Vehicle, index = Infinity): void {
  useVehiclesStore.setState(({ vehicles }) => ({
    vehicles: vehicles.some(({ id }) => id === vehicle.id)
      ? vehicles.map((other) => (other.id === vehicle.id ? vehicle : other))
      : [...vehicles.slice(0, index), vehicle, ...vehicles.slice(index)],
  }));
}

/** Returns the function that undoes the deletion. */
export function deleteVehicle(vehicle: Vehicle): () => void {
  const { vehicles } = useVehiclesStore.getState();
  const index = vehicles.findIndex(({ id }) => id === vehicle.id);
  useVehiclesStore.setState({ vehicles: vehicles.filter(({ id }) => id !== vehicle.id) });
  return () => saveVehicle(vehicle, index);
}

export function updateVehicleSettings(changes: Partial<Omit<VehiclesState, 'vehicles'>>): void {
  useVehiclesStore.setState(changes);
}
