import { create } from 'zustand';

import type { Schemas } from '@/api/client';
import { applySpeedReading, UNKNOWN_MOTION } from '@/car/vehicleMotion';
import { isGuiding } from '@/guidance/state';

import { createPersistedStore } from './createPersistedStore';
import { useNavigationStore } from './navigationStore';

/** Written by `useCarConnection`. */
export const useCarStore = create(() => ({ isConnected: false, motion: UNKNOWN_MOTION }));

/** The beta feedback is requested once per installation, after the first guided drive. */
export const useFeedbackRequestStore = createPersistedStore<{
  status: 'awaitingDrive' | 'due' | 'closed';
}>({ name: 'carFeedbackRequest', version: 1, initialState: { status: 'awaitingDrive' } });

export const useCarFuelSortStore = createPersistedStore<{ sort: Schemas['FuelSort'] }>({
  name: 'carFuelSort',
  version: 1,
  initialState: { sort: 'price' },
});

export function setCarFuelSort(sort: Schemas['FuelSort']): void {
  useCarFuelSortStore.setState({ sort });
}

export function setCarConnected(isConnected: boolean): void {
  useCarStore.setState({ isConnected, motion: UNKNOWN_MOTION });
}

export function recordSpeed(speedMps: number | null): void {
  const motion = applySpeedReading(useCarStore.getState().motion, speedMps, Date.now());
  useCarStore.setState({ motion });

  const { guidance } = useNavigationStore.getState();
  const isGuidedDrive = motion.status === 'moving' && guidance !== null && isGuiding(guidance);
  if (isGuidedDrive && useFeedbackRequestStore.getState().status === 'awaitingDrive') {
    useFeedbackRequestStore.setState({ status: 'due' });
  }
}

export function closeFeedbackRequest(): void {
  useFeedbackRequestStore.setState({ status: 'closed' });
}

/** Text inputs are rendered only while this is true. An unknown speed counts as moving. */
export function useIsVehicleStopped(): boolean {
  return useCarStore(({ motion }) => motion.status === 'stopped');
}
